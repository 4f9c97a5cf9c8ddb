export const SENSORS = {
    ff35: { label: 'Full frame 35mm', widthMm: 36 },
    alexaLfOG: { label: 'Large format open gate', widthMm: 36.7 },
    s35: { label: 'Super 35mm', widthMm: 24.9 },
    m43: { label: 'Micro Four Thirds', widthMm: 17.3 },
    video23: { label: '2/3-inch video', widthMm: 9.6 },
    phone: { label: 'Phone', widthMm: 6.2 },
};

export const ASPECTS = [
    { value: 1.77, ratio: 16 / 9, label: '16:9' },
    { value: 1.85, ratio: 1.85, label: '1.85:1' },
    { value: 2.35, ratio: 2.35, label: '2.35:1' },
    { value: 2.39, ratio: 2.39, label: '2.39:1' },
    { value: 1.5, ratio: 3 / 2, label: '3:2' },
    { value: 1.33, ratio: 4 / 3, label: '4:3' },
];

export const FOCAL_MM = { min: 8, max: 300 };

const aspectEntry = (aspect) => ASPECTS.find(({ value }) => value === aspect);

export const aspectRatio = (aspect) => aspectEntry(aspect).ratio;
export const aspectLabel = (aspect) => aspectEntry(aspect).label;

export const toDegrees = (radians) => (radians * 180) / Math.PI;
export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** In radians. */
export function horizontalFov({ sensor, focalMm }) {
    return 2 * Math.atan(SENSORS[sensor].widthMm / (2 * focalMm));
}

/** In radians. The ratio crops the sensor's height, never its width. */
export function verticalFov({ sensor, focalMm, aspect }) {
    return 2 * Math.atan(SENSORS[sensor].widthMm / aspectRatio(aspect) / (2 * focalMm));
}

/** The largest centred rectangle of the shot's ratio inside a view. */
export function letterbox({ width, height }, aspect) {
    const frameWidth = Math.min(width, height * aspectRatio(aspect));
    const frameHeight = frameWidth / aspectRatio(aspect);
    return { x: (width - frameWidth) / 2, y: (height - frameHeight) / 2, width: frameWidth, height: frameHeight };
}
