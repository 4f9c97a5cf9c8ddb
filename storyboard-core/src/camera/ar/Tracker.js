import Refusal from '../../project/Refusal.js';
import { toRadians } from '../lens.js';
import { along, mix, wrapAngle } from '../vectors.js';
import { axesOf, coverageOf } from '../view.js';
import { cameraRotationOf, verticalPart } from './attitude.js';
import StepCounter from './StepCounter.js';

export const STEP_M = 0.6;
// Further off, a degree of tilt is worth metres of floor.
const FURTHEST_ANCHOR_M = 15;
const NUDGE = { metres: 0.1, radians: toRadians(5) };
const GLIDE_SEC = 0.2;

const ORIGIN = [0, 0, 0];
const levelAxes = (pan) => axesOf([0, pan, 0]);

function turnedAboutY([x, y, z], angle) {
    return [x * Math.cos(angle) + z * Math.sin(angle), y, z * Math.cos(angle) - x * Math.sin(angle)];
}

/**
 * Follows a phone round a real room in which a set has been anchored. Nothing is seen: turning comes from the
 * phone's attitude, the floor from gravity and the held height, and walking from steps.
 */
export default class Tracker {
    /** 1 if steps go the way that the camera faces, -1 if backwards, and 0 to stay put. */
    #direction = 1;
    #steps = new StepCounter();
    #time = null;
    #rotation = null;
    // The rest is in the room's axes, from the anchor. `#turn` takes those axes to the set's.
    #position = ORIGIN;
    #stillToWalk = ORIGIN;
    #turn = 0;
    #centre = null;

    setDirection(direction) {
        this.#direction = direction;
    }

    /** A reading is `{ time, attitude: { alpha, beta, gamma }, screenAngle, acceleration }`, in seconds and radians. */
    read({ time, attitude, screenAngle, acceleration }) {
        this.#rotation = cameraRotationOf(attitude, screenAngle);
        const share = 1 - Math.exp(-Math.max(0, time - (this.#time ?? time)) / GLIDE_SEC);
        this.#time = time;
        this.#position = along(this.#position, this.#stillToWalk, share);
        this.#stillToWalk = mix(this.#stillToWalk, ORIGIN, share);
        if (!acceleration) return;
        const steps = this.#steps.read(time, verticalPart(attitude, acceleration));
        const { forward } = levelAxes(this.#rotation[1]);
        this.#stillToWalk = along(this.#stillToWalk, forward, steps * this.#direction * STEP_M);
    }

    /**
     * Stands the set's `centre` on the floor under a `spot` of the feed, turned so that the phone sees it as a camera
     * with that `pan` does. `spot` is right of and above the feed's middle, in widths of the feed.
     */
    anchor(spot, { lens, heldHeight, centre, pan }) {
        if (!this.#rotation) throw new Refusal('The motion sensors have not answered yet. Move the phone a little.');
        const { right, up, forward } = axesOf(this.#rotation);
        const { width } = coverageOf({ ...lens, aspect: 1.33 });
        const [x, y, z] = along(along(forward, right, spot.x * width), up, spot.y * width);
        const reach = heldHeight / -y;
        if (!(reach > 0 && reach * Math.hypot(x, z) <= FURTHEST_ANCHOR_M)) {
            throw new Refusal('That is not the floor nearby. Tilt the phone down and tap a closer spot.');
        }
        this.#position = [-x * reach, 0, -z * reach];
        this.#stillToWalk = ORIGIN;
        this.#turn = pan - this.#rotation[1];
        this.#centre = centre;
    }

    /** Shifts the set `right` or `away`, as the phone sees it, or turns it `clockwise` from above. Each is -1, 0 or 1. */
    nudge({ right = 0, away = 0, clockwise = 0 }) {
        const axes = levelAxes(this.#rotation[1]);
        const sideways = along(this.#position, axes.right, -right * NUDGE.metres);
        this.#position = along(sideways, axes.forward, -away * NUDGE.metres);
        this.#turn += clockwise * NUDGE.radians;
    }

    /** Where the phone is in the set, once that is anchored. */
    placement(heldHeight) {
        const [x, , z] = turnedAboutY(this.#position, this.#turn);
        const [tilt, pan, roll] = this.#rotation;
        return {
            camPosition: [this.#centre[0] + x, heldHeight, this.#centre[2] + z],
            camRotation: [tilt, wrapAngle(pan + this.#turn), roll],
        };
    }
}
