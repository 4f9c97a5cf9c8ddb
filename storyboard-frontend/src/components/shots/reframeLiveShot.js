import { reframe } from 'storyboard-core/camera/framing.js';
import { changeSetup } from 'storyboard-core/project/setupEdits.js';

/** Frames the live camera on its subject again. Like any camera move, it reaches the stored shot by Update. */
export const reframeLiveShot = ({ take, editScene }) =>
    editScene('Reframe', (tx, cursor) => changeSetup(tx, cursor, { shot: reframe(take) }));
