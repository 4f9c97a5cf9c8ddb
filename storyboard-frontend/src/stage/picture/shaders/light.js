export const MAX_LAMPS = 8;
export const ATLAS_COLUMNS = 4;
export const LAMP_NEAR = 0.12;
export const LAMP_FAR = 60;
/** Each of a lantern's six shadow views is a little wider than its quarter turn, so that they join. */
export const LANTERN_SPREAD = 1.03;

/** The light of the open air, which the sky shader needs too in order to carry the ground on to the horizon. */
export const OPEN_AIR = /* glsl */ `
uniform vec3 sunDirection, sunColor, skyLight, groundLight, keyDirection, keyColor, horizonColor;
uniform float haze;

vec3 openAirLight(vec3 normal) {
    return mix(groundLight, skyLight, normal.y * 0.5 + 0.5);
}

// A broad source near the camera, so that faces have shape where nothing else lights them.
float softKey(vec3 normal) {
    float wrapped = dot(normal, keyDirection) * 0.5 + 0.5;
    return wrapped * wrapped * wrapped;
}

// Seen from low down the ground fades sooner than what stands on it, which softens the horizon.
float groundHaze() {
    return 1.0 + 2.5 / (1.0 + abs(cameraPosition.y) / 5.0);
}

vec3 throughHaze(vec3 color, float metres) {
    float depth = metres * haze;
    return mix(color, horizonColor, depth * depth / (depth * depth + 1.0));
}
`;

/** The number of lamps is a uniform, so adding another compiles nothing. */
export const SHADOWS_AND_LAMPS = /* glsl */ `
uniform highp sampler2DShadow sunShadow, lampShadow;
uniform int shadowTaps, lampCount;
// Three each: (position, first shadow tile or -1), (direction, a spot's spread or 0), (colour, cosine of the cone).
uniform vec4 lamps[${3 * MAX_LAMPS}];

float litShare(highp sampler2DShadow map, vec3 place) {
    vec2 offset = shadowTaps > 1 ? vec2(0.00055, 0.00022) : vec2(0.0);
    float lit = 0.0;
    for (int tap = 0; tap < shadowTaps; tap++) {
        lit += textureLod(map, vec3(place.xy + offset, place.z), 0.0);
        offset = vec2(-offset.y, offset.x);
    }
    return lit / float(shadowTaps);
}

float sunShare(vec3 place) {
    vec2 edge = abs(place.xy - 0.5);
    return max(litShare(sunShadow, place), clamp(max(edge.x, edge.y) * 50.0 - 24.0, 0.0, 1.0));
}

float lampShare(vec3 away, vec3 forward, float spread, float tile) {
    if (spread == 0.0) {
        vec3 size = abs(away);
        float axis = size.x > max(size.y, size.z) ? 0.0 : size.y > size.z ? 1.0 : 2.0;
        forward = vec3(equal(vec3(axis), vec3(0.0, 1.0, 2.0))) * sign(away);
        tile += 2.0 * axis + step(forward.x + forward.y + forward.z, 0.0);
        spread = ${LANTERN_SPREAD};
    }
    vec3 right = normalize(cross(forward, abs(forward.y) > 0.99 ? vec3(0.0, 0.0, 1.0) : vec3(0.0, 1.0, 0.0)));
    float depth = max(dot(away, forward), ${LAMP_NEAR});
    vec2 across = vec2(dot(away, right), dot(away, cross(right, forward))) / (depth * spread);
    vec2 corner = vec2(mod(tile, ${ATLAS_COLUMNS}.0), floor(tile / ${ATLAS_COLUMNS}.0));
    float stored = ${LAMP_FAR / (LAMP_FAR - LAMP_NEAR)} * (1.0 - ${LAMP_NEAR} / depth);
    return litShare(lampShadow, vec3((corner + clamp(across, -0.99, 0.99) * 0.5 + 0.5) / ${ATLAS_COLUMNS}.0, stored));
}

// 'slack' is how far in front of a surface something must be to shade it.
vec3 lampLight(vec3 point, vec3 normal, float slack) {
    vec3 total = vec3(0.0);
    for (int lamp = 0; lamp < lampCount; lamp++) {
        vec4 place = lamps[3 * lamp], aim = lamps[3 * lamp + 1], glow = lamps[3 * lamp + 2];
        vec3 away = point - place.xyz;
        float metres = length(away);
        vec3 ray = away / metres;
        float cone = aim.w == 0.0 ? 1.0 : smoothstep(glow.w, mix(glow.w, 1.0, 0.45), dot(ray, aim.xyz));
        float strength = cone * max(0.08 - 0.92 * dot(normal, ray), 0.0) / (metres * metres + (aim.w == 0.0 ? 2.0 : 9.0));
        if (strength > 0.0 && place.w >= 0.0) {
            float texel = metres * (aim.w == 0.0 ? 1.0 : aim.w) / 256.0;
            strength *= lampShare(away + normal * texel * 2.0 - ray * (slack + 0.02), aim.xyz, aim.w, place.w);
        }
        total += glow.rgb * strength;
    }
    return total;
}
`;
