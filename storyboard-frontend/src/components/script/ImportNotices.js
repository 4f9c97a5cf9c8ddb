import { FREE_SCENES } from 'storyboard-core/project/freeTier.js';
import { LOST_LETTERS } from 'storyboard-core/screenplay/refusals.js';
import { useHasPlan } from '../../utilities/plan.js';
import Notice from '../Notice.js';

export default function ImportNotices({ screenplay, isRevision }) {
    const isLimited = !useHasPlan() && screenplay.scenes.length > FREE_SCENES;
    return (
        <>
            {screenplay.hasLostLetters && <Notice warns message={LOST_LETTERS} />}
            {isRevision && <Notice message="Every set and shot is kept, and one Undo takes the revision back." />}
            {isLimited && !isRevision && (
                <Notice message="Every scene is imported. On the free plan three can be edited: the first three that you work on." />
            )}
        </>
    );
}
