import { Box2, Box3, Vector2 } from 'three';

// Room for the outline itself, in points.
const MARGIN = 4;
// Beyond this share of the frame, going over the area a second time costs more than it spares.
const LARGEST_SHARE = 0.25;

/**
 * The part of the view's `rect` that holds these spheres, as `[x, y, width, height]` from the bottom left, or null if
 * that is much of it.
 */
export function areaAround(spheres, camera, [x, y, width, height]) {
    const area = new Box2();
    for (const sphere of spheres) {
        const seen = sphere.clone().applyMatrix4(camera.matrixWorldInverse).getBoundingBox(new Box3());
        if (seen.max.z > -camera.near) return null;
        const { min, max } = seen.applyMatrix4(camera.projectionMatrix);
        for (const corner of [min, max]) {
            area.expandByPoint(new Vector2(x + ((corner.x + 1) / 2) * width, y + ((corner.y + 1) / 2) * height));
        }
    }
    area.expandByScalar(MARGIN).intersect(new Box2(new Vector2(x, y), new Vector2(x + width, y + height)));
    const size = area.getSize(new Vector2());
    if (size.x * size.y > LARGEST_SHARE * width * height) return null;
    return area.isEmpty() ? [0, 0, 0, 0] : [...area.min, ...size];
}
