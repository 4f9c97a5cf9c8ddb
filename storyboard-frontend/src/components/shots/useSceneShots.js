import { useMemo } from 'react';
import { lineCrossings } from 'storyboard-core/camera/axis.js';
import { shotSizeOf, sizeCaptionOf } from 'storyboard-core/camera/describe.js';
import { hasSubjectMoved } from 'storyboard-core/camera/subject.js';
import { shotNumber } from 'storyboard-core/project/numbering.js';
import { sceneOf, shotsOf } from 'storyboard-core/project/selectors.js';
import { shotTake } from 'storyboard-core/project/take.js';

const CROSSES_LINE = { icon: 'alert', label: 'Crosses the line' };
const SUBJECT_MOVED = { icon: 'account-arrow-right', label: 'The subject has moved' };
const LINES_CHANGED = { icon: 'script-text', label: 'Its lines have changed' };

/** A scene's stored shots in order, each as `{ id, number, take, size, sizeCaption, flags }`. */
export default function useSceneShots(parts, sceneId) {
    return useMemo(() => {
        const { displayNumber } = sceneOf(parts, sceneId);
        const takes = shotsOf(parts, sceneId).map(({ id }) => shotTake(parts, sceneId, id));
        const crossings = lineCrossings(takes);
        return takes.map((take, index) => ({
            id: take.shotId,
            number: shotNumber(displayNumber, index),
            take,
            size: shotSizeOf(take),
            sizeCaption: sizeCaptionOf(take),
            flags: [
                crossings[index] && CROSSES_LINE,
                hasSubjectMoved(take) && SUBJECT_MOVED,
                take.camera.linesChanged && LINES_CHANGED,
            ].filter(Boolean),
        }));
    }, [parts, sceneId]);
}
