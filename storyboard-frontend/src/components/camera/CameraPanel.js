import { StyleSheet } from 'react-native';
import { useEditor } from '../editor/EditorContext.js';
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

export function CameraTabs() {
    const { cameraTab, changeView } = useEditor();
    return (
        <Tabs tabs={TABS} value={cameraTab} style={styles.tabs} onChange={(tab) => changeView({ cameraTab: tab })} />
    );
}

export default function CameraPanel() {
    const { cameraTab } = useEditor();
    const { Body } = TABS.find(({ value }) => value === cameraTab);
    return (
        <PanelScroll key={cameraTab}>
            <Body />
        </PanelScroll>
    );
}

const styles = StyleSheet.create({
    tabs: { flex: 1, marginLeft: 3, borderBottomWidth: 0 },
});
