import { FIGURE_FINISH } from 'storyboard-core/catalogue/figures.js';
import { DISPLAY } from './common.js';
import { OPEN_AIR, SHADOWS_AND_LAMPS } from './light.js';

/** Gives `world`, `worldNormal`, `paint` and `selected` for a merged batch, a figure or a plain mesh. */
const PLACE = /* glsl */ `
#include <skinning_pars_vertex>
#ifdef BATCH
    attribute float slot, tint, glow;
    // A row for each object: three of its matrix, then its colour and flags.
    uniform highp sampler2D slots;
#else
    uniform vec3 baseColor;
    uniform float isSelected;
#endif
#ifdef FIGURE
    ${FIGURE_FINISH}
#endif
vec3 world, worldNormal, paint;
float selected, selfLit;

void place() {
    paint = vec3(1.0);
    selfLit = 0.0;
    #ifdef USE_COLOR
        paint = color.rgb;
    #endif
    #ifdef BATCH
        int row = int(slot);
        vec4 x = texelFetch(slots, ivec2(0, row), 0), y = texelFetch(slots, ivec2(1, row), 0);
        vec4 z = texelFetch(slots, ivec2(2, row), 0), chosen = texelFetch(slots, ivec2(3, row), 0);
        world = vec4(position, 1.0) * mat3x4(x, y, z);
        worldNormal = normal / (x * x + y * y + z * z).xyz * mat3(x.xyz, y.xyz, z.xyz);
        if (tint * mod(chosen.a, 2.0) > 0.0) paint = chosen.rgb * tint;
        selfLit = glow;
        selected = step(2.0, chosen.a);
    #else
        vec3 transformed = position, objectNormal = normal;
        #include <skinbase_vertex>
        #include <skinnormal_vertex>
        #include <skinning_vertex>
        world = (modelMatrix * vec4(transformed, 1.0)).xyz;
        worldNormal = mat3(modelMatrix) * objectNormal;
        paint *= baseColor;
        #ifdef FIGURE
            paint = finished(paint, normalize(worldNormal), normalize(cameraPosition - world));
        #endif
        selected = isSelected;
    #endif
}
`;

const SHARED = /* glsl */ `
varying vec3 vWorld, vNormal, vSunPlace, vRoomPlace;
varying float vSelfLit;
varying vec4 vPaint;
#ifdef TEXTURED
    varying vec2 vUv;
#endif
// A figure takes the set's shadows but not its own, which at this map's size would blotch a face.
#ifdef FIGURE
    const float SHADOW_SLACK = 0.2;
#else
    const float SHADOW_SLACK = 0.0;
#endif
`;

export const SURFACE_VERTEX = /* glsl */ `
${PLACE}
${SHARED}
uniform mat4 sunMatrix, roomMatrix;
uniform vec3 sunDirection;
uniform float sunTexel;

void main() {
    place();
    vWorld = world;
    vSelfLit = selfLit;
    vNormal = normalize(worldNormal);
    vPaint = vec4(paint, selected);
    vec3 lifted = world + vNormal * sunTexel * 2.0 + sunDirection * (sunTexel + SHADOW_SLACK);
    vSunPlace = (sunMatrix * vec4(lifted, 1.0)).xyz;
    vRoomPlace = (roomMatrix * vec4(world, 1.0)).xyz;
    #ifdef TEXTURED
        vUv = uv;
    #endif
    gl_Position = projectionMatrix * (viewMatrix * vec4(world, 1.0));
}
`;

/** An opaque surface writes alpha 0 when selected, from which the last pass draws its outline. */
export const SURFACE_FRAGMENT = /* glsl */ `
${SHARED}
${DISPLAY}
${OPEN_AIR}
${SHADOWS_AND_LAMPS}
uniform vec3 roomLight, roomKey;
#ifdef TEXTURED
    uniform sampler2D map;
    uniform float opacity;
#endif

float gridLines(float spacing) {
    vec2 cell = vWorld.xz / spacing, pixel = fwidth(cell);
    vec2 gap = abs(fract(cell - 0.5) - 0.5) / pixel;
    return max(1.0 - min(gap.x, gap.y), 0.0) * max(1.0 - 7.0 * max(pixel.x, pixel.y), 0.0);
}

void main() {
    vec3 paint = vPaint.rgb;
    float alpha = 1.0;
    float metres = distance(cameraPosition, vWorld);
    float sun = sunShare(vSunPlace);
    #ifdef GROUND
        const vec3 normal = vec3(0.0, 1.0, 0.0);
        vec3 light = skyLight + keyColor * softKey(normal);
        metres *= groundHaze();
    #else
        vec3 normal = normalize(gl_FrontFacing ? vNormal : -vNormal);
        vec3 room = abs(vRoomPlace);
        bool isIndoors = max(room.x, max(room.y, room.z)) < 1.0;
        vec3 light = isIndoors ? roomLight * (1.0 + 0.35 * normal.y * normal.y) : openAirLight(normal);
        light += (isIndoors ? roomKey : keyColor) * softKey(normal);
    #endif
    #ifdef TEXTURED
        vec4 texel = texture2D(map, vUv);
        paint *= toLinear(texel.rgb);
        #if defined(CUTOUT)
            if (texel.a < 0.5) discard;
        #elif defined(BLENDED)
            alpha = texel.a * opacity;
            if (alpha < 0.02) discard;
        #endif
    #endif
    #ifdef GRID
        paint = mix(paint, vec3(0.75), 0.25 * gridLines(1.0) + 0.3 * gridLines(5.0));
    #endif
    light += sunColor * sun * max(dot(normal, sunDirection), 0.0);
    #ifdef LAMPS
        light += lampLight(vWorld, normal, SHADOW_SLACK);
    #endif
    #ifdef FIGURE
        // An eye light, which matters only where a face would otherwise be lost in the dark.
        light += 0.32 * softKey(normal) * max(1.0 - 1.3 * light.g, 0.0);
    #endif
    #ifdef FIXTURE
        light = vec3(0.65 + 0.9 * softKey(normal));
    #endif
    light = max(light, 1.3 * vSelfLit);
    #ifdef GLASS
        float glancing = 1.0 - abs(dot(normal, cameraPosition - vWorld)) / metres;
        // A near pane is all but clear, as through a polariser, so that a shot through a windscreen is not milky.
        glancing *= glancing;
        alpha = mix(0.04, 0.22, smoothstep(2.5, 9.0, metres)) + 0.5 * glancing * glancing + 0.4 * vPaint.a;
    #endif
    vec3 shown = toDisplay(throughHaze(paint * light, metres));
    #if defined(SHADOW_ONLY)
        gl_FragColor = vec4(0.0, 0.0, 0.0, 0.42 * (1.0 - sun));
    #elif defined(GLASS) || defined(BLENDED)
        gl_FragColor = vec4(shown * alpha, alpha);
    #else
        gl_FragColor = vec4(shown, 1.0 - vPaint.a);
    #endif
}
`;

/** The soft patch under a figure. Its vertices' colour is how dark it is. */
export const CONTACT_FRAGMENT = /* glsl */ `
${SHARED}
void main() {
    gl_FragColor = vec4(0.0, 0.0, 0.0, 0.3 * smoothstep(0.0, 1.0, vPaint.r));
}
`;

export const CASTER_VERTEX = /* glsl */ `
${PLACE}
varying vec2 vUv;
void main() {
    place();
    #ifdef TEXTURED
        vUv = uv;
    #endif
    gl_Position = projectionMatrix * (viewMatrix * vec4(world, 1.0));
}
`;

export const CASTER_FRAGMENT = /* glsl */ `
#ifdef TEXTURED
    varying vec2 vUv;
    uniform sampler2D map;
#endif
void main() {
    #if defined(CUTOUT) || defined(BLENDED)
        if (texture2D(map, vUv).a < 0.5) discard;
    #endif
    gl_FragColor = vec4(1.0);
}
`;
