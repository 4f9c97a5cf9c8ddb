import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { POSES, POSE_GROUPS, poseById, poseShowcaseOf } from 'storyboard-core/catalogue/figures.js';
import { deletePose } from 'storyboard-core/project/characterEdits.js';
import { savedPosesOf } from 'storyboard-core/project/selectors.js';
import CataloguePicture from '../../stage/CataloguePicture.js';
import { shared } from '../../styles/theme.js';
import { useEdit, useProject } from '../../utilities/projectHooks.js';
import useMenu from '../../utilities/useMenu.js';
import EmptyState from '../EmptyState.js';
import PictureGrid from '../PictureGrid.js';
import ChipBar from './ChipBar.js';
import { pictureModelFor } from './pictureModel.js';

const SAVED = 'saved';
const GROUPS = [...POSE_GROUPS.map(({ id, name }) => ({ value: id, label: name })), { value: SAVED, label: 'Saved' }];

const savedFields = ({ poseId, poseMirrored = false, poseAdjust = null }) => ({ poseId, poseMirrored, poseAdjust });

export default function PosePicker({ subject: { character, change } }) {
    const [group, setGroup] = useState(poseById(character.poseId).group);
    const savedPoses = useProject(savedPosesOf);
    const edit = useEdit();
    const showMenu = useMenu();
    const isSaved = group === SAVED;
    const fieldsOf = (pose) => (isSaved ? savedFields(pose) : { poseId: pose.id, poseAdjust: null });
    const look = pictureModelFor(character.look);
    const chosenId = isSaved
        ? savedPoses.find((pose) => isEqual(savedFields(pose), savedFields(character)))?.id
        : character.poseId;

    const offerDelete = ({ id, name }) =>
        showMenu(name, [
            {
                label: 'Delete pose',
                destructive: true,
                onPress: () => edit(`Delete ${name}`, (tx) => deletePose(tx, id)),
            },
        ]);

    return (
        <>
            <ChipBar label="Pose group" options={GROUPS} value={group} onChange={setGroup} />
            {isSaved && !savedPoses.length ? (
                <EmptyState
                    title="No saved poses"
                    message="Drag a hand, a foot, the head or the hips in the picture, then tap Save pose."
                />
            ) : (
                <PictureGrid
                    key={group}
                    items={isSaved ? savedPoses : POSES.filter((pose) => pose.group === group)}
                    chosenId={chosenId}
                    renderPicture={(pose) => (
                        <CataloguePicture objects={poseShowcaseOf({ look, ...fieldsOf(pose) })} style={shared.fill} />
                    )}
                    onPick={(pose) => change('Change pose', fieldsOf(pose))}
                    onHold={isSaved ? offerDelete : undefined}
                />
            )}
        </>
    );
}
