import { useNavigation } from '@react-navigation/native';
import { USUAL_FIELDS } from 'storyboard-core/board/fields.js';
import { hasSubjectMoved } from 'storyboard-core/camera/subject.js';
import { sceneOf } from 'storyboard-core/project/selectors.js';
import { changeShotDetails, deleteShot } from 'storyboard-core/project/setupEdits.js';
import { changeShot, duplicateShot, moveShot } from 'storyboard-core/project/shotEdits.js';
import { askToConfirm } from '../../utilities/dialogs.js';
import { showingErrors, showMessage } from '../../utilities/messages.js';
import { useSession } from '../../utilities/projectHooks.js';
import useMenu from '../../utilities/useMenu.js';
import { useEditor } from '../editor/EditorContext.js';
import { useExportChoices } from '../export/exportChoices.js';
import useExport from '../export/useExport.js';
import { reframeLiveShot } from './reframeLiveShot.js';
import { askShotDetails } from './shotDetails.js';

const ONE_PICTURE = { target: 'share', format: 'jpeg', perPage: 1, fields: USUAL_FIELDS };

/** What can be done to the `shots` of useSceneShots. `exportActivity` is to be rendered. */
export default function useShotActions(shots) {
    const editor = useEditor();
    const { projectId, sceneId, parts, cursor, take, canEdit, hasChanges, editScene, setShotId } = editor;
    const session = useSession();
    const navigation = useNavigation();
    const showMenu = useMenu();
    const { start: startExport, activity: exportActivity } = useExport();

    const mayRenumber = () =>
        !sceneOf(parts, sceneId).exportedAt ||
        askToConfirm({
            title: 'Renumber exported shots?',
            message: 'This scene has been exported. Its shots will get new numbers, unlike the copies people hold.',
            confirmLabel: 'Renumber',
        });

    async function move({ id, number }, toIndex) {
        if (await mayRenumber()) editScene(`Move ${number}`, (tx) => moveShot(tx, sceneId, id, toIndex));
    }

    async function editDetails(shot) {
        const isLive = shot.id === cursor.shotId;
        const names = ['notes', 'durationSec', 'shotSize'];
        const details = await askShotDetails(`Shot ${shot.number}`, isLive ? take : shot.take, names);
        if (!details) return;
        editScene(`Edit ${shot.number}`, (tx) =>
            isLive ? changeShotDetails(tx, cursor, details) : changeShot(tx, sceneId, shot.id, details),
        );
    }

    function duplicate({ id, number }) {
        const copied = editScene(`Duplicate ${number}`, (tx) => duplicateShot(tx, sceneId, id));
        if (copied && !hasChanges) setShotId(copied.result.id);
    }

    function remove({ id, number }) {
        const removed = editScene(`Delete ${number}`, (tx) => deleteShot(tx, cursor, id));
        if (!removed) return;
        setShotId(removed.result);
        showMessage(`Deleted ${number}`, { label: 'Undo', onPress: showingErrors(() => session.undo()) });
    }

    function editingItems(shot) {
        const index = shots.findIndex(({ id }) => id === shot.id);
        return [
            shot.id === cursor.shotId &&
                hasSubjectMoved(take) && {
                    icon: 'image-filter-center-focus',
                    label: 'Reframe',
                    onPress: () => reframeLiveShot(editor),
                },
            { icon: 'note-text-outline', label: 'Notes and duration', onPress: () => editDetails(shot) },
            { icon: 'content-copy', label: 'Duplicate', onPress: () => duplicate(shot) },
            index > 0 && { icon: 'arrow-left', label: 'Move earlier', onPress: () => move(shot, index - 1) },
            index < shots.length - 1 && {
                icon: 'arrow-right',
                label: 'Move later',
                onPress: () => move(shot, index + 1),
            },
            { icon: 'trash-can-outline', label: 'Delete', destructive: true, onPress: () => remove(shot) },
        ];
    }

    const whenSettled = (action) => async () => (await editor.settleSetup()) && action();
    const open = (screen, params) => whenSettled(() => navigation.navigate(screen, { projectId, sceneId, ...params }));
    const share = ({ id }) =>
        whenSettled(() =>
            startExport({ ...ONE_PICTURE, paper: useExportChoices.getState().paper, scope: { sceneId, shotId: id } }),
        );

    const showMenuOf = (shot) =>
        showMenu([`Shot ${shot.number}`, shot.size, ...shot.flags.map(({ label }) => label)].join(' · '), [
            {
                icon: 'compare',
                label: 'Compare',
                onPress: () => navigation.navigate('CompareShots', { projectId, sceneId, shotId: shot.id }),
            },
            { icon: 'send-outline', label: 'Share this shot', onPress: share(shot) },
            { icon: 'export-variant', label: 'Export', onPress: open('Export', { shotId: shot.id }) },
            ...(canEdit ? editingItems(shot) : []),
        ]);

    return { move, showMenuOf, play: open('Playback', { mode: 'play' }), exportActivity };
}
