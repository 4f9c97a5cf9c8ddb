import { useState } from 'react';
import { projectOf } from 'storyboard-core/project/selectors.js';
import ActionBar from '../components/ActionBar.js';
import CastTab from '../components/character/CastTab.js';
import SceneList from '../components/project/SceneList.js';
import useProjectMenu from '../components/project/useProjectMenu.js';
import SaveStatus, { useSaveStatusText } from '../components/saving/SaveStatus.js';
import ScreenFrame from '../components/ScreenFrame.js';
import Tabs from '../components/Tabs.js';
import { scenesInScope } from '../utilities/export/boardShots.js';
import { showingBusy, showingErrors } from '../utilities/messages.js';
import { useCanEdit, useProject, useSession, useSessionState } from '../utilities/projectHooks.js';
import useIsShort from '../utilities/useIsShort.js';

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
    const firstBoardedId = useSessionState((state) => scenesInScope(state, {})[0]?.id);
    const saveStatus = useSaveStatusText();
    const showMenu = useProjectMenu();
    const isShort = useIsShort();
    const [tab, setTab] = useState('scenes');

    const undo = showingErrors(() => showingBusy('Undoing…', session.undo()));
    const redo = showingErrors(() => showingBusy('Redoing…', session.redo()));
    const history = [
        { icon: 'undo', label: 'Undo', disabled: !undoLabel, onPress: undo },
        { icon: 'redo', label: 'Redo', disabled: !redoLabel, onPress: redo },
    ];
    const actions = canEdit ? [...history, { icon: 'dots-vertical', label: 'Project menu', onPress: showMenu }] : [];
    const opens = (screen, params) => () => navigation.navigate(screen, { projectId: session.projectId, ...params });
    const boardActions = firstBoardedId
        ? [
              { icon: 'play-circle-outline', label: 'Play', onPress: opens('Playback', { sceneId: firstBoardedId }) },
              { icon: 'export-variant', label: 'Export', onPress: opens('Export') },
          ]
        : [];

    return (
        <ScreenFrame
            title={title}
            subtitle={saveStatus}
            actions={isShort ? [...boardActions, ...actions] : actions}
            footer={firstBoardedId && !isShort ? <ActionBar actions={boardActions} /> : null}
        >
            <Tabs tabs={TABS} value={tab} onChange={setTab} />
            <SaveStatus />
            {tab === 'scenes' ? <SceneList onImport={opens('ScriptImport')} /> : <CastTab />}
        </ScreenFrame>
    );
}
