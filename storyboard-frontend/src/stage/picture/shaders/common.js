/** Phones have no float targets, so every shader tone-maps its own result and targets hold display values. */
export const DISPLAY = /* glsl */ `
const vec3 LUMA = vec3(0.2126, 0.7152, 0.0722);

// Straight up to 0.6, then a film-like shoulder, then a cheap fit of the sRGB curve.
vec3 toDisplay(vec3 light) {
    vec3 excess = max(light - 0.6, 0.0);
    vec3 toned = min(light, 0.6) + 0.4 * excess / (excess + 0.4);
    return 1.13 * sqrt(toned) - 0.13 * toned;
}

vec3 toLinear(vec3 shown) {
    return shown * (shown * (shown * 0.305 + 0.682) + 0.013);
}

float grain(vec2 pixel) {
    return fract(52.98 * fract(dot(pixel, vec2(0.06711, 0.00584))));
}
`;

/** For a triangle that covers the view, at the far plane. */
export const SCREEN_VERTEX = /* glsl */ `
varying vec2 vUv;
void main() {
    vUv = position.xy * 0.5 + 0.5;
    gl_Position = vec4(position.xy, 1.0, 1.0);
}
`;

export const DEPTH = /* glsl */ `
uniform highp sampler2D depthMap;
// 1 / distance along the lens = inverseDepth.x + inverseDepth.y * stored depth.
uniform vec2 inverseDepth;
// The tangents of half the field of view.
uniform vec2 viewSpread;

float nearnessAt(vec2 uv) {
    return inverseDepth.x + inverseDepth.y * textureLod(depthMap, uv, 0.0).r;
}
`;
