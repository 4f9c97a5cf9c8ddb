import { useState } from 'react';
import Tabs from '../Tabs.js';
import { LIBRARY_TABS } from './libraryTabs.js';

export default function LibraryPanel({ onPlace, firstTab = 'props' }) {
    const [shown, setShown] = useState(firstTab);
    const { Tab, props } = LIBRARY_TABS.find(({ value }) => value === shown);
    return (
        <>
            <Tabs tabs={LIBRARY_TABS} value={shown} onChange={setShown} />
            <Tab key={shown} {...props} onPlace={onPlace} />
        </>
    );
}
