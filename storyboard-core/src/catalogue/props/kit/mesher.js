import { BufferGeometry, Float32BufferAttribute, MathUtils, Vector3 } from 'three';
import { paintOf } from './paints.js';
import { boundsOf, piecesOf } from './pieces.js';

// From afar, a piece smaller than this share of its prop is left out.
const FAR_SMALLEST_SHARE = 0.09;
// Each piece darkens towards its foot, which stands in for the soft shadow where things meet.
const FOOT_SHADE = 0.8;
const SHADED_HEIGHT = 0.12;

/** Each face's unit normal and area, with whether the faces must be reversed to look outwards. */
function facetsOf({ form, points, isMirrored }) {
    let volume = 0;
    const facets = form.faces.map((face) => {
        const normal = new Vector3();
        let a = points[face[face.length - 1]];
        for (let i = 0; i < face.length; i++) {
            const b = points[face[i]];
            normal.x += (a.y - b.y) * (a.z + b.z);
            normal.y += (a.z - b.z) * (a.x + b.x);
            normal.z += (a.x - b.x) * (a.y + b.y);
            a = b;
        }
        volume += normal.dot(a);
        return { face, area: normal.length(), normal: normal.normalize() };
    });
    return { facets: facets.filter(({ area }) => area > 1e-10), isInsideOut: form.isOpen ? isMirrored : volume < 0 };
}

function addPiece(mesh, piece, paint) {
    const { part, form, points, bounds } = piece;
    const { facets, isInsideOut } = facetsOf(piece);
    const sign = isInsideOut ? -1 : 1;
    const smoothAbove = Math.cos(MathUtils.degToRad(part.facets ? 1 : form.crease));
    const height = Math.max(bounds.max.y - bounds.min.y, SHADED_HEIGHT);
    const touching = points.map(() => []);
    for (const facet of facets) for (const corner of facet.face) touching[corner].push(facet);
    const made = points.map(() => []);
    const normal = new Vector3();

    // Corners that are smoothed with the same faces share a vertex. Weighting by area keeps a bevelled face flat.
    const vertexAt = (corner, facet) => {
        let group = 0;
        normal.set(0, 0, 0);
        const neighbours = touching[corner];
        for (let i = 0; i < neighbours.length; i++) {
            const other = neighbours[i];
            if (other.normal.dot(facet.normal) < smoothAbove) continue;
            group |= 1 << i;
            normal.addScaledVector(other.normal, other.area * sign);
        }
        for (const known of made[corner]) if (known.group === group) return known.vertex;
        const point = points[corner];
        const depth = paint.glows ? 0 : (bounds.max.y - point.y) / height;
        const shade = paint.shade * (1 - (1 - FOOT_SHADE) * depth);
        normal.normalize();
        mesh.position.push(point.x, point.y, point.z);
        mesh.normal.push(normal.x, normal.y, normal.z);
        mesh.color.push(paint.color.r * shade, paint.color.g * shade, paint.color.b * shade);
        mesh.glow.push(paint.glows ? 1 : 0);
        const vertex = mesh.tint.push(paint.isMain ? shade : 0) - 1;
        made[corner].push({ group, vertex });
        return vertex;
    };

    for (const facet of facets) {
        const vertices = facet.face.map((corner) => vertexAt(corner, facet));
        for (let i = 2; i < vertices.length; i++) {
            mesh.index.push(vertices[0], vertices[isInsideOut ? i : i - 1], vertices[isInsideOut ? i - 1 : i]);
        }
    }
}

const ATTRIBUTE_SIZES = { position: 3, normal: 3, color: 3, tint: 1, glow: 1 };
const emptyMesh = () => ({ position: [], normal: [], color: [], tint: [], glow: [], index: [] });

function geometryOf(mesh) {
    if (!mesh.index.length) return null;
    const geometry = new BufferGeometry().setIndex(mesh.index);
    for (const [name, size] of Object.entries(ATTRIBUTE_SIZES)) {
        geometry.setAttribute(name, new Float32BufferAttribute(mesh[name], size));
    }
    return geometry;
}

function withoutSpecks(pieces) {
    const spanOf = (bounds) => bounds.min.distanceTo(bounds.max);
    const smallest = Math.min(spanOf(boundsOf(pieces)), 3) * FAR_SMALLEST_SHARE;
    return pieces.filter((piece) => spanOf(piece.bounds) >= smallest);
}

/** A recipe's `{ solid, glass }` geometries, in metres. `glass` is null where there is none. */
export function meshRecipe(recipe, options = {}) {
    const pieces = piecesOf(recipe, options);
    const [solid, glass] = [emptyMesh(), emptyMesh()];
    const paints = {};
    for (const piece of options.isFar ? withoutSpecks(pieces) : pieces) {
        const paint = (paints[piece.part.paint] ??= paintOf(piece.part.paint, recipe.color));
        addPiece(paint.isGlass ? glass : solid, piece, paint);
    }
    return { solid: geometryOf(solid), glass: geometryOf(glass) };
}
