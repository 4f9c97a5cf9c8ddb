import { useNavigation } from '@react-navigation/native';
import {
    changeObject,
    deleteFromScene,
    deleteFromShot,
    duplicateObjects,
} from 'storyboard-core/project/objectEdits.js';
import { shotsOf } from 'storyboard-core/project/selectors.js';
import { isBlocked } from 'storyboard-core/project/take.js';
import { firstEndMark } from 'storyboard-core/set/endMarks.js';
import { offsetForCopies } from 'storyboard-core/set/placing.js';
import { nameOf } from '../../stage/gestures/objectDrags.js';
import { centreOn } from '../../stage/gestures/viewMoves.js';
import { askChoice } from '../../utilities/dialogs.js';
import useMenu from '../../utilities/useMenu.js';
import { useEditor } from './EditorContext.js';
import { useGrid } from './editorSettings.js';

/** What can be done with the selected objects. Each is one step of undo. */
export default function useSelectionActions() {
    const editor = useEditor();
    const { projectId, sceneId, parts, take, stage, mode, selected, selection, select, editScene, shotNumber } = editor;
    const navigation = useNavigation();
    const showMenu = useMenu();
    const grid = useGrid();
    const name = nameOf(selected);
    const only = selected.length === 1 ? selected[0] : null;
    const isLocked = selected.every(({ locked }) => locked);

    const editEach = (verb, edit) =>
        editScene(`${verb} ${name}`, (tx, cursor) => selection.forEach((id) => edit(tx, cursor, id)));
    const changeEach = (verb, changes) => editEach(verb, (tx, cursor, id) => changeObject(tx, cursor, id, changes));

    function duplicate() {
        const offset = offsetForCopies(take, selected, grid);
        const outcome = editScene(`Duplicate ${name}`, (tx, cursor) => duplicateObjects(tx, cursor, selection, offset));
        if (outcome) select(outcome.result.map(({ id }) => id));
    }

    async function remove() {
        const choices = [
            { label: `From shot ${shotNumber}`, value: deleteFromShot, look: 'plain' },
            { label: 'From the whole scene', value: deleteFromScene },
        ];
        const hasShots = shotsOf(parts, sceneId).length > 0 && shotNumber;
        const deletion = hasShots ? await askChoice({ title: `Delete ${name}`, choices }) : deleteFromScene;
        if (deletion && editEach('Delete', deletion)) select([]);
    }

    function toggleEndMark() {
        const start = take.objects.find(({ id }) => id === only.id);
        if (start.endMark) return changeEach('Remove end mark of', { endMark: null });
        changeEach('Set end mark of', { endMark: firstEndMark(start, take) });
        if (mode === 'camera') editor.setMode('top');
    }

    const endMarkItem = only &&
        isBlocked(only) &&
        !only.heldBy && { label: only.endMark ? 'Remove end mark' : 'Add end mark', onPress: toggleEndMark };

    const showMore = () =>
        showMenu(name, [
            { icon: 'content-copy', label: 'Duplicate', onPress: duplicate },
            endMarkItem && { ...endMarkItem, icon: 'flag-outline' },
            mode !== 'camera' && {
                icon: 'image-filter-center-focus',
                label: 'Centre in view',
                onPress: () => centreOn(stage, selected),
            },
            {
                icon: 'select-multiple',
                label: 'Select several',
                onPress: () => editor.changeView({ isSelectingSeveral: true }),
            },
            {
                icon: isLocked ? 'lock-open-variant-outline' : 'lock-outline',
                label: isLocked ? 'Unlock' : 'Lock',
                onPress: () => changeEach(isLocked ? 'Unlock' : 'Lock', { locked: !isLocked }),
            },
            {
                icon: 'eye-off-outline',
                label: 'Hide in this shot',
                onPress: () => changeEach('Hide', { hidden: true }) && select([]),
            },
            { icon: 'trash-can-outline', label: 'Delete', destructive: true, onPress: remove },
        ]);

    const editCharacter = () =>
        navigation.navigate('CharacterEditor', { projectId, sceneId, shotId: take.shotId, objectId: only.id });

    return { name, only, isLocked, changeEach, duplicate, remove, endMarkItem, showMore, editCharacter };
}
