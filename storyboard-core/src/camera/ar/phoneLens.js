import { FOCAL_MM, SENSORS, letterbox } from '../lens.js';

// Makers quote a phone's lens as the full frame one with the same diagonal. Its picture is 4:3.
const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);
const SIDES = { long: 4 / 5, short: 3 / 5 };

const feedSides = (isUpright) => (isUpright ? [SIDES.short, SIDES.long] : [SIDES.long, SIDES.short]);

/** The lens that takes in the feed's whole width: on the shot's sensor, unless no lens for it is wide enough. */
export function lensOfFeed({ sensor, phoneLensMm, isUpright }) {
    const [width] = feedSides(isUpright);
    const focalOn = (name) => (SENSORS[name].widthMm * phoneLensMm) / (width * FULL_FRAME_DIAGONAL_MM);
    const fitting = focalOn(sensor) >= FOCAL_MM.min ? sensor : 'ff35';
    return { sensor: fitting, focalMm: Math.round(focalOn(fitting) * 10) / 10 };
}

/**
 * The size of the feed in a view, and the height of the shot's frame in its middle. The feed only ever loses its top
 * and bottom, as the photo will behind the shot, so one lens fits both.
 */
export function feedLayout(view, { aspect, isUpright }) {
    const { width, height: frameHeight } = letterbox(view, aspect);
    const [across, down] = feedSides(isUpright);
    return { width, height: Math.min(view.height, (width * down) / across), frameHeight };
}
