import { useState } from 'react';
import PanelScroll from '../editor/PanelScroll.js';
import Tabs from '../Tabs.js';
import FocusTab from './FocusTab.js';
import LensTab from './LensTab.js';
import MoveTab from './MoveTab.js';
import OperateTab from './OperateTab.js';
import ShotTab from './ShotTab.js';

const TABS = [
    { value: 'lens', label: 'Lens', Body: LensTab },
    { value: 'operate', label: 'Operate', Body: OperateTab },
    { value: 'focus', label: 'Focus', Body: FocusTab },
    { value: 'move', label: 'Move', Body: MoveTab },
    { value: 'shot', label: 'Shot', Body: ShotTab },
];

export default function CameraPanel() {
    const [tab, setTab] = useState('lens');
    const { Body } = TABS.find(({ value }) => value === tab);
    return (
        <>
            <Tabs tabs={TABS} value={tab} onChange={setTab} />
            <PanelScroll key={tab}>
                <Body />
            </PanelScroll>
        </>
    );
}
