import { DEPTH } from './common.js';

/** The widest blur, as a radius over the frame's width. */
const MAX_BLUR = 0.016;
const BLUR_TAPS = 48;

/** Darkens where surfaces meet. Its samples turn in a pattern of 4 by 4 pixels, which `OCCLUSION` averages away. */
export const OCCLUSION_FRAGMENT = /* glsl */ `
${DEPTH}
uniform vec2 texel;
varying vec2 vUv;
const float REACH = 0.45;

vec3 pointAt(vec2 uv) {
    uv = (floor(uv / texel) + 0.5) * texel;
    return vec3((uv * 2.0 - 1.0) * viewSpread, -1.0) / nearnessAt(uv);
}

// Towards whichever neighbour lies on the same surface.
vec3 slope(vec3 centre, vec2 uv, vec2 stride) {
    vec3 ahead = pointAt(uv + stride) - centre, behind = centre - pointAt(uv - stride);
    return abs(ahead.z) < abs(behind.z) ? ahead : behind;
}

void main() {
    vec2 uv = clamp(vUv + 0.25 * texel, 1.5 * texel, 1.0 - 1.5 * texel);
    vec3 centre = pointAt(uv);
    vec3 normal = normalize(cross(slope(centre, uv, vec2(texel.x, 0.0)), slope(centre, uv, vec2(0.0, texel.y))));
    float reach = min(REACH, -centre.z * viewSpread.y * 0.3);
    vec2 cell = mod(floor(gl_FragCoord.xy), 4.0);
    float turn = mod((cell.x + 4.0 * cell.y) * 7.0, 16.0) / 16.0;
    vec2 heading = vec2(cos(turn * 6.283), sin(turn * 6.283));
    float shade = 0.0;
    for (int tap = 0; tap < 8; tap++) {
        float share = (float(tap) + 0.3 + cell.x * 0.2) / 8.0;
        vec2 other = uv + heading * share * (0.3 + 0.7 * share) * reach / (-2.0 * centre.z * viewSpread);
        vec3 away = pointAt(clamp(other, texel, 1.0 - texel)) - centre;
        float metres = length(away) + 0.002;
        shade += max(dot(away, normal) / metres - 0.15, 0.0) * clamp(2.0 - 1.4 * metres / reach, 0.0, 1.0);
        heading = mat2(-0.7374, 0.6755, -0.6755, -0.7374) * heading;
    }
    gl_FragColor = vec4(1.0 - min(shade * 0.13, 0.42));
}
`;

export const OCCLUSION = /* glsl */ `
uniform sampler2D occlusionMap;

float opennessAt(vec2 uv) {
    vec2 stride = 1.0 / vec2(textureSize(occlusionMap, 0)), other = vec2(stride.x, -stride.y);
    return 0.25 * (texture2D(occlusionMap, uv + stride).r + texture2D(occlusionMap, uv - stride).r
        + texture2D(occlusionMap, uv + other).r + texture2D(occlusionMap, uv - other).r);
}
`;

export const FOCUS = /* glsl */ `
// The distance in focus, and the blur circle of infinity over the frame's width.
uniform vec2 focus;
const float MAX_BLUR = ${MAX_BLUR};

// The thin lens's blur radius over the frame's width; negative in front of the plane of focus.
float blurAt(vec2 uv) {
    return clamp(0.5 * focus.y * (1.0 - focus.x * nearnessAt(uv)), -MAX_BLUR, MAX_BLUR);
}
`;

/** A small copy of the picture with each pixel's blur in its alpha. */
export const SHRINK_FRAGMENT = /* glsl */ `
${DEPTH}
${OCCLUSION}
${FOCUS}
uniform sampler2D colorMap;
uniform vec2 texel;
varying vec2 vUv;

void main() {
    vec2 stride = 0.25 * texel;
    vec3 color = vec3(0.0);
    float blur = MAX_BLUR;
    for (int tap = 0; tap < 4; tap++) {
        color += 0.25 * texture2D(colorMap, vUv + stride).rgb;
        blur = min(blur, blurAt(vUv + stride * 1.8));
        stride = vec2(-stride.y / texel.y * texel.x, stride.x / texel.x * texel.y);
    }
    gl_FragColor = vec4(color * opennessAt(vUv), 0.5 + 0.5 * blur / MAX_BLUR);
}
`;

/** Gathers every neighbour whose blur circle reaches this pixel. Alpha is how much a soft foreground covers it. */
export const BLUR_FRAGMENT = /* glsl */ `
uniform sampler2D colorMap;
uniform vec2 texel;
varying vec2 vUv;

void main() {
    vec4 centre = texture2D(colorMap, vUv);
    float own = centre.a * 2.0 - 1.0;
    vec3 total = centre.rgb * centre.rgb;
    float count = 1.0, cover = 0.0;
    vec2 heading = vec2(1.0, 0.0), widest = ${MAX_BLUR} * vec2(1.0, texel.y / texel.x);
    for (int tap = 0; tap < ${BLUR_TAPS}; tap++) {
        float radius = pow((float(tap) + 1.0) / ${BLUR_TAPS}.0, 0.7);
        vec4 other = texture2D(colorMap, vUv + heading * radius * widest);
        float blur = other.a * 2.0 - 1.0;
        // What lies behind may not spread over what is sharper in front of it.
        float reach = blur > own ? min(abs(blur), abs(own)) : abs(blur);
        float weight = smoothstep(radius - 0.06, radius + 0.06, reach);
        total += mix(total / count, other.rgb * other.rgb, weight);
        count += 1.0;
        cover += weight * step(blur, min(own, 0.0) - 0.1);
        heading = mat2(-0.7374, 0.6755, -0.6755, -0.7374) * heading;
    }
    gl_FragColor = vec4(sqrt(total / count), min(cover / 4.0, 1.0));
}
`;
