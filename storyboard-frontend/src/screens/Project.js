import { useState } from 'react';
import { projectOf } from 'storyboard-core/project/selectors.js';
import CastTab from '../components/character/CastTab.js';
import SceneList from '../components/project/SceneList.js';
import useProjectMenu from '../components/project/useProjectMenu.js';
import SaveStatus, { useSaveStatusText } from '../components/saving/SaveStatus.js';
import ScreenFrame from '../components/ScreenFrame.js';
import Tabs from '../components/Tabs.js';
import { showingErrors } from '../utilities/messages.js';
import { useCanEdit, useProject, useSession, useSessionState } from '../utilities/projectHooks.js';

const TABS = [
    { value: 'scenes', label: 'Scenes' },
    { value: 'cast', label: 'Cast' },
];

export default function Project({ navigation }) {
    const session = useSession();
    const { title } = useProject(projectOf);
    const canEdit = useCanEdit();
    const undoLabel = useSessionState((state) => state.undoLabel);
    const redoLabel = useSessionState((state) => state.redoLabel);
    const saveStatus = useSaveStatusText();
    const showMenu = useProjectMenu();
    const [tab, setTab] = useState('scenes');

    const history = [
        { icon: 'undo', label: 'Undo', disabled: !undoLabel, onPress: showingErrors(() => session.undo()) },
        { icon: 'redo', label: 'Redo', disabled: !redoLabel, onPress: showingErrors(() => session.redo()) },
    ];
    const actions = [...(canEdit ? history : []), { icon: 'dots-vertical', label: 'Project menu', onPress: showMenu }];
    const importScript = () => navigation.navigate('ScriptImport', { projectId: session.projectId });

    return (
        <ScreenFrame title={title} subtitle={saveStatus} actions={actions}>
            <Tabs tabs={TABS} value={tab} onChange={setTab} />
            <SaveStatus />
            {tab === 'scenes' ? <SceneList onImport={importScript} /> : <CastTab />}
        </ScreenFrame>
    );
}
