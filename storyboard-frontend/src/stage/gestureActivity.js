// Sliders and glides do not say when they end, so the last movement counts for a while.
const QUIET_MS = 250;

const held = new Set();
let lastMovement = 0;

export function noteHeld(stage, isHeld) {
    if (isHeld) held.add(stage);
    else held.delete(stage);
}

export function noteMovement() {
    lastMovement = Date.now();
}

/** Whether any stage is moving, in which case nothing else should be drawn. */
export const isGestureActive = () => held.size > 0 || Date.now() - lastMovement < QUIET_MS;
