const SKETCH = /* glsl */ `
// Line weight and hatching follow the frame's width, so that a thumbnail and a print are the same drawing.
float hatch(vec2 place, float weight) {
    float phase = (place.x + place.y) * 120.0, soft = fwidth(phase);
    float line = 1.0 - smoothstep(weight - soft, weight + soft, abs(fract(phase) - 0.5) * 2.0);
    return mix(line, weight, smoothstep(0.3, 0.6, soft)) * min(weight * 12.0, 1.0);
}

// Nearness changes evenly across a flat surface, so its second difference finds both outlines and creases.
float inkAlong(vec2 uv, vec2 stride) {
    float centre = nearnessAt(uv), ahead = nearnessAt(uv + stride), behind = nearnessAt(uv - stride);
    float angle = 2.0 * length(stride * viewSpread);
    float slope = min(abs(ahead - centre), abs(behind - centre));
    float bend = abs(ahead + behind - 2.0 * centre) / (centre * angle + 0.5 * slope);
    vec3 change = abs(texture2D(colorMap, uv + stride).rgb - texture2D(colorMap, uv - stride).rgb);
    // Where the far plane cuts the ground, the depth jumps but the colour does not.
    float deepest = max(textureLod(depthMap, uv + stride, 0.0).r, textureLod(depthMap, uv - stride, 0.0).r);
    float outline = smoothstep(0.55, 1.3, bend) * (deepest < 1.0 ? 1.0 : step(0.02, change.g + change.b));
    return max(outline, 0.75 * smoothstep(0.1, 0.24, max(change.r, max(change.g, change.b))));
}

vec3 graded(vec3 color, vec2 uv) {
    vec2 stride = max(floor(0.0011 / texel.x + 0.5), 1.0) * texel;
    float ink = 0.0;
    for (int corner = 0; corner < 2; corner++) {
        vec2 centre = clamp((floor(uv / texel + 0.5 - 0.75 * float(corner)) + 0.5) * texel, stride, 1.0 - stride);
        ink += 0.5 * max(inkAlong(centre, vec2(stride.x, 0.0)), inkAlong(centre, vec2(0.0, stride.y)));
    }
    float tone = pow(dot(color, LUMA), exposure);
    vec2 place = uv * vec2(1.0, texel.x / texel.y);
    float strokes = hatch(place, 0.34 - 0.34 * smoothstep(0.2, 0.46, tone));
    strokes = max(strokes, hatch(vec2(-place.x, place.y), 0.3 - 0.3 * smoothstep(0.08, 0.26, tone)));
    float paper = mix(0.8, 1.0, smoothstep(0.2, 0.62, tone));
    return vec3(paper * (1.0 - 0.55 * strokes) * (1.0 - 0.92 * ink));
}
`;

const VIGNETTE = /* glsl */ `
float vignette(vec2 uv, float depth) {
    return 1.0 - depth * smoothstep(0.1, 0.6, dot(uv - 0.5, uv - 0.5));
}
`;

/** Each defines `graded`, from a display colour to the look at full intensity. */
export const GRADES = {
    sketch: SKETCH,
    noir: /* glsl */ `${VIGNETTE}
vec3 graded(vec3 color, vec2 uv) {
    float tone = pow(dot(color, vec3(0.45, 0.45, 0.1)), mix(exposure, 1.0, 0.65));
    return vec3(pow(smoothstep(0.04, 1.0, tone), 1.3) * vignette(uv, 0.65));
}`,
    warmFilm: /* glsl */ `${VIGNETTE}
vec3 graded(vec3 color, vec2 uv) {
    vec3 toned = mix(color, smoothstep(0.0, 1.0, color), 0.45);
    toned = mix(vec3(dot(toned, LUMA)), toned, 0.88) * vec3(1.04, 0.94, 0.76) + vec3(0.055, 0.035, 0.03);
    return toned * vignette(uv, 0.28) + (grain(floor(uv * vec2(997.0, 613.0))) - 0.5) * 0.012;
}`,
    coolNight: /* glsl */ `${VIGNETTE}
vec3 graded(vec3 color, vec2 uv) {
    vec3 toned = pow(mix(vec3(dot(color, LUMA)), color, 0.4), vec3(1.45 * exposure));
    return (toned * vec3(0.56, 0.74, 0.98) + vec3(0.005, 0.02, 0.055)) * vignette(uv, 0.4);
}`,
};
