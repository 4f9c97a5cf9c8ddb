import { SHADE_UNIT } from './bakedFormat.js';

/**
 * For a vertex shader. A figure's `color` is flat paint, and `finished` adds what was baked for each vertex:
 * shade in the creases, the flush of lips and cheeks, and a sheen that keeps dark hair and skin from going flat.
 */
export const FIGURE_FINISH = /* glsl */ `
attribute vec3 finish;

vec3 finished(vec3 paint, vec3 facing, vec3 toCamera) {
    vec3 flush = 1.0 - finish.y / 255.0 * vec3(0.0, 0.6, 0.5);
    float shine = max(dot(facing, normalize(toCamera + vec3(0.0, 0.55, 0.0))), 0.0);
    shine *= shine;
    shine *= shine;
    shine *= shine;
    float edge = 1.0 - abs(dot(facing, toCamera));
    vec3 sheen = (0.05 + 0.25 * sqrt(paint)) * finish.z / 255.0 * (shine * shine + 0.5 * edge * edge * edge);
    return (paint * flush + sheen) * finish.x * ${SHADE_UNIT};
}
`;
