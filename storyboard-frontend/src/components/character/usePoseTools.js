import { savePose } from 'storyboard-core/project/characterEdits.js';
import { characterNameSchema } from 'storyboard-core/project/records/characterFields.js';
import { askForm } from '../../utilities/dialogs.js';
import { showMessage } from '../../utilities/messages.js';
import { useEdit } from '../../utilities/projectHooks.js';

/** The buttons beside the preview while a pose is being chosen. */
export default function usePoseTools({ character, change }) {
    const edit = useEdit();

    async function save() {
        const answer = await askForm({
            title: 'Save pose',
            message: 'Any character in this project can then take it.',
            fields: [{ name: 'name', label: 'Pose name', schema: characterNameSchema }],
        });
        const name = answer?.name.trim();
        if (name && edit(`Save ${name}`, (tx) => savePose(tx, name, character))) showMessage(`${name} is under Saved`);
    }

    const mirror = () => change('Mirror pose', { poseMirrored: !character.poseMirrored });
    const whenAdjusted = [
        { icon: 'restore', label: 'Reset', onPress: () => change('Reset pose', { poseAdjust: null }) },
        { icon: 'bookmark-plus-outline', label: 'Save pose', onPress: save },
    ];
    return [
        { icon: 'flip-horizontal', label: 'Mirror', onPress: mirror },
        ...(character.poseAdjust ? whenAdjusted : []),
    ];
}
