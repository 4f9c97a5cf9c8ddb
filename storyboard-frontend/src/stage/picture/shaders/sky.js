import { DISPLAY } from './common.js';
import { OPEN_AIR } from './light.js';

export const SKY_VERTEX = /* glsl */ `
uniform float skyBottom;
varying vec3 vRay;
void main() {
    vec2 corner = vec2(position.x, max(position.y, skyBottom));
    vRay = vec3(corner.x / projectionMatrix[0][0], corner.y / projectionMatrix[1][1], -1.0) * mat3(viewMatrix);
    gl_Position = vec4(corner, 1.0, 1.0);
}
`;

/** Below the horizon it carries the ground on from where the far plane cuts it off. */
export const SKY_FRAGMENT = /* glsl */ `
${DISPLAY}
${OPEN_AIR}
uniform vec3 zenithColor, sunGlow, baseColor;
varying vec3 vRay;

void main() {
    vec3 ray = normalize(vRay);
    float height = max(ray.y, 0.0);
    float nearSun = 1.0 / (1.0 + 14.0 * (1.0 - dot(ray, sunDirection)));
    vec3 sky = mix(horizonColor, zenithColor, 1.25 * height / (height + 0.25));
    sky += sunGlow * (nearSun * min(height * 30.0, 1.0) + 4.0 * smoothstep(0.994, 0.997, nearSun));
    vec3 light = skyLight + keyColor * softKey(vec3(0.0, 1.0, 0.0)) + sunColor * sunDirection.y;
    vec3 ground = throughHaze(baseColor * light, groundHaze() * max(cameraPosition.y, 0.01) / max(-ray.y, 0.00001));
    gl_FragColor = vec4(toDisplay(ray.y > 0.0 ? sky : ground) + (grain(gl_FragCoord.xy) - 0.5) / 255.0, 1.0);
}
`;

export const BACKDROP_FRAGMENT = /* glsl */ `
uniform sampler2D map;
// The share of the photo's width and height that the frame shows.
uniform vec2 crop;
varying vec2 vUv;

void main() {
    gl_FragColor = vec4(texture2D(map, 0.5 + (vUv - 0.5) * crop * vec2(1.0, -1.0)).rgb, 1.0);
}
`;
