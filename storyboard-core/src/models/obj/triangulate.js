import { ShapeUtils, Vector2, Vector3 } from 'three';

// Ear clipping can take time by the square of the corners.
const MOST_CLIPPED_CORNERS = 3000;

const turnOf = (a, b, c) => (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);

/** The outline as seen from its front, so that it runs anticlockwise. */
function flatten(points) {
    const [facing, edge, next] = [new Vector3(), new Vector3(), new Vector3()];
    for (let at = 1; at < points.length - 1; at += 1) {
        facing.add(edge.subVectors(points[at], points[0]).cross(next.subVectors(points[at + 1], points[0])));
    }
    const lengths = facing.toArray().map(Math.abs);
    const axis = lengths.indexOf(Math.max(...lengths));
    const side = facing.getComponent(axis) < 0 ? -1 : 1;
    return points.map(
        (point) => new Vector2(side * point.getComponent((axis + 1) % 3), point.getComponent((axis + 2) % 3)),
    );
}

/** Cuts a face, concave or not, into triangles that keep its winding. Each is three places in `points`. */
export function triangulate(points) {
    const outline = flatten(points);
    const turnIn = ([a, b, c]) => turnOf(outline[a], outline[b], outline[c]);
    const fan = points.slice(2).map((_, at) => [0, at + 1, at + 2]);
    if (points.length > MOST_CLIPPED_CORNERS || fan.every((triangle) => turnIn(triangle) >= 0)) return fan;
    const clipped = ShapeUtils.triangulateShape([...outline], []);
    return clipped.length ? clipped.map((triangle) => (turnIn(triangle) < 0 ? triangle.reverse() : triangle)) : fan;
}
