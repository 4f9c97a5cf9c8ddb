import action from './poses/action.js';
import gesture from './poses/gesture.js';
import lying from './poses/lying.js';
import moving from './poses/moving.js';
import sitting from './poses/sitting.js';
import standing from './poses/standing.js';

const GROUPS = Object.entries({ standing, sitting, moving, lying, action, gesture });

export const POSE_GROUPS = GROUPS.map(([id]) => ({ id, name: id[0].toUpperCase() + id.slice(1) }));
export const POSES = GROUPS.flatMap(([group, poses]) => poses.map((pose) => ({ ...pose, group })));

const byId = new Map(POSES.map((pose) => [pose.id, pose]));

/** A pose from a newer version of the app shows as standing. */
export const poseById = (id) => byId.get(id) ?? POSES[0];
