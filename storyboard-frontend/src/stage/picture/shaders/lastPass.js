import { DEPTH, DISPLAY } from './common.js';
import { FOCUS, OCCLUSION } from './depthEffects.js';
import { GRADES } from './grades.js';

/** The one pass through which every picture goes, on the screen or into a file. */
export const lastPassFragment = (styleId) => /* glsl */ `
${DISPLAY}
${DEPTH}
${OCCLUSION}
${FOCUS}
uniform sampler2D colorMap, blurMap;
uniform vec2 texel;
uniform vec3 outlineColor;
uniform float outlineWidth, styleAmount, exposure;
varying vec2 vUv;
${GRADES[styleId] ?? ''}

// Blends along an edge and not across it, since Android has no multisampling.
vec4 smoothedColor() {
    vec2 corner = 0.5 * texel, other = vec2(corner.x, -corner.y);
    float rising = texture2D(colorMap, vUv + corner).g - texture2D(colorMap, vUv - corner).g;
    float falling = texture2D(colorMap, vUv + other).g - texture2D(colorMap, vUv - other).g;
    vec2 along = vec2(falling - rising, rising + falling);
    along = clamp(along / (min(abs(along.x), abs(along.y)) + 0.05), -1.6, 1.6) * 0.5 * texel;
    return 0.5 * (texture2D(colorMap, vUv + along) + texture2D(colorMap, vUv - along));
}

// From four depths, so that the edge of a sharp subject stays smooth.
float softness() {
    vec2 corner = 0.5 * texel, other = vec2(corner.x, -corner.y);
    vec4 blur = vec4(blurAt(vUv + corner), blurAt(vUv - corner), blurAt(vUv + other), blurAt(vUv - other));
    return dot(smoothstep(0.0005, 0.0018, abs(blur)), vec4(0.25));
}

float outline(float own) {
    vec2 reach = outlineWidth * texel;
    float lowest = texture2D(colorMap, vUv + reach * vec2(0.0, 1.3)).a;
    lowest = min(lowest, texture2D(colorMap, vUv + reach * vec2(1.1, -0.8)).a);
    lowest = min(lowest, texture2D(colorMap, vUv - reach * vec2(1.1, 0.8)).a);
    return smoothstep(0.3, 0.7, own - lowest);
}

void main() {
    #ifdef SMOOTH
        vec4 picture = smoothedColor();
    #else
        vec4 picture = texture2D(colorMap, vUv);
    #endif
    vec3 color = picture.rgb;
    #ifdef OCCLUDED
        color *= opennessAt(vUv);
    #endif
    #ifdef BLURRED
        vec4 blurred = texture2D(blurMap, vUv);
        color = mix(color, blurred.rgb, max(blurred.a, softness()));
    #endif
    ${styleId ? 'color = mix(color, graded(color, vUv), styleAmount);' : ''}
    #ifdef OUTLINED
        color = mix(color, outlineColor, outline(picture.a));
    #endif
    #ifdef SEE_THROUGH
        gl_FragColor = vec4(color, picture.a);
    #else
        gl_FragColor = vec4(color, 1.0);
    #endif
}
`;

export const COPY_FRAGMENT = /* glsl */ `
uniform sampler2D colorMap;
varying vec2 vUv;
void main() {
    gl_FragColor = texture2D(colorMap, vUv);
}
`;

/** White lettering, from the red channel of a mask, on a dark band. */
export const WATERMARK_FRAGMENT = /* glsl */ `
uniform sampler2D colorMap;
varying vec2 vUv;
void main() {
    float letter = 0.92 * texture2D(colorMap, vec2(vUv.x, 1.0 - vUv.y)).r;
    gl_FragColor = vec4(vec3(letter), max(letter, 0.5));
}
`;
