import { along, bearing, elevation } from '../camera/vectors.js';
import { jointsOf } from '../catalogue/figures.js';

const LIGHTS = {
    spot: { name: 'Spotlight', intensity: 5, lightColor: '#fff4e5', coneAngle: 45 },
    lantern: { name: 'Lantern', intensity: 3, lightColor: '#ffd9a8' },
};

// How far along its beam a spot is taken to point, when it meets no floor before that.
const LONGEST_THROW = 4;

export const newLight = (lightType) => ({ kind: 'light', lightType, ...LIGHTS[lightType] });

export const isSpot = ({ lightType }) => lightType === 'spot';

/** The rotation of a spot at `position` that shines at `point`. */
export const shiningAt = (position, point) => [-elevation(position, point), bearing(position, point), 0];

/** Where a spot that follows `target` shines, in whatever pose they are. */
export const faceOf = (target, objects) => (target.look ? jointsOf(target, { objects }).chin : target.position);

/** The point that a spot shines at: its character, or where its beam lands. */
export function aimPointOf(spot, objects) {
    const target = spot.aimAt && objects.find(({ id }) => id === spot.aimAt);
    if (target) return faceOf(target, objects);
    const [dip, yaw] = spot.rotation;
    const direction = [Math.sin(yaw) * Math.cos(dip), -Math.sin(dip), Math.cos(yaw) * Math.cos(dip)];
    const toFloor = direction[1] < -0.15 ? spot.position[1] / -direction[1] : LONGEST_THROW;
    return along(spot.position, direction, Math.max(0.5, toFloor));
}
