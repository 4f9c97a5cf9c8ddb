import { coverageOf } from 'storyboard-core/camera/view.js';
import { BoxGeometry, Color, CylinderGeometry, Float32BufferAttribute, SphereGeometry, Vector3 } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

const HOUSING = '#46414b';
const LAMP = '#ffe9bd';
const CRIMSON = '#e41366';
const FRUSTUM_REACH = 1.1;

/** `glows` marks the part that takes the light's colour. */
function painted(geometry, color, glows = false) {
    const { count } = geometry.attributes.position;
    const filled = (values) => new Float32BufferAttribute(Array(count).fill(values).flat(), values.length);
    geometry.setAttribute('color', filled(new Color(color).toArray()));
    return geometry.setAttribute('tint', filled([Number(glows)])).setAttribute('glow', filled([Number(glows)]));
}

/** A drum along Z, from its back to its front. */
const drum = (backRadius, frontRadius, back, front, sides = 14) =>
    new CylinderGeometry(frontRadius, backRadius, front - back, sides)
        .rotateX(Math.PI / 2)
        .translate(0, 0, (back + front) / 2);

const barnDoor = (turn) =>
    new BoxGeometry(0.2, 0.008, 0.14).translate(0, 0, 0.07).rotateX(-0.55).translate(0, 0.11, 0).rotateZ(turn);

function rod(from, to) {
    const span = to.clone().sub(from);
    return drum(0.007, 0.007, 0, span.length(), 4).lookAt(span).translate(from.x, from.y, from.z);
}

const BUILDERS = {
    spot: () => [
        painted(drum(0.09, 0.12, -0.24, 0), HOUSING),
        painted(drum(0.105, 0.09, 0, 0.015), LAMP, true),
        painted(drum(0.118, 0.123, -0.11, -0.06), LAMP, true),
        ...[0, 1, 2, 3].map((side) => painted(barnDoor((side * Math.PI) / 2), HOUSING)),
    ],
    lantern: () => [
        painted(new SphereGeometry(0.15, 14, 10), LAMP, true),
        ...[-1, 1].map((end) => painted(new CylinderGeometry(0.07, 0.07, 0.04).translate(0, end * 0.145, 0), HOUSING)),
    ],
    camera: () => [
        painted(drum(0.08, 0.055, 0, 0.18), HOUSING),
        painted(new BoxGeometry(0.17, 0.2, 0.3).translate(0, 0, 0.33), CRIMSON),
        ...[0.25, 0.42].map((z) =>
            painted(
                drum(0.085, 0.085, -0.03, 0.03)
                    .rotateY(Math.PI / 2)
                    .translate(0, 0.17, z),
                HOUSING,
            ),
        ),
    ],
};

const built = {};

/** The body of a 'spot', a 'lantern' or the 'camera', with its lamp or lens at the origin. */
export const fixtureShape = (name) => (built[name] ??= mergeGeometries(BUILDERS[name]()));

let lastFrustum = {};

/** The edges of what a lens takes in. */
export function frustumShape(camera) {
    const { width, height } = coverageOf(camera);
    if (lastFrustum.width !== width || lastFrustum.height !== height) {
        const corner = (x, y) => new Vector3((x * width) / 2, (y * height) / 2, -1).setLength(FRUSTUM_REACH);
        const corners = [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
        const rods = corners.flatMap((point, at) => [rod(new Vector3(), point), rod(point, corners[(at + 1) % 4])]);
        lastFrustum = { width, height, shape: painted(mergeGeometries(rods), CRIMSON) };
    }
    return lastFrustum.shape;
}
