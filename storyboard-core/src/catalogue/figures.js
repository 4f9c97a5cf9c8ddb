export { EXPRESSIONS, FACE_SLIDERS, slidersOf } from './figures/expressions.js';
export { buildFigure, poseFigure } from './figures/Figure.js';
export { FIGURE_FINISH } from './figures/finish.js';
export { JOINT_HANDLES, dragJoint } from './figures/jointDrags.js';
export { capsulesOf, handMatrix, jointsOf } from './figures/landmarks.js';
export { DEFAULT_LOOK, changedLook, lookFor, newCharacter } from './figures/looks.js';
export { POSES, POSE_GROUPS, poseById } from './figures/poses.js';
export { seatCharacter, seatsOf } from './figures/seats.js';
export { poseShowcaseOf, showcaseOf } from './figures/showcase.js';
