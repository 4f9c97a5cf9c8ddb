// Judges a shot on the triangles that the stage draws, and not on the boxes that drafting framed it by.
import { featuredCount, objectsWithIds } from 'storyboard-core/camera/subject.js';
import { bodyOf } from 'storyboard-core/camera/body.js';
import { isInFrame, projectorOf } from 'storyboard-core/camera/view.js';
import { buildWall } from 'storyboard-core/catalogue/architecture.js';
import { buildFigure, poseFigure } from 'storyboard-core/catalogue/figures.js';
import { buildProp } from 'storyboard-core/catalogue/props.js';
import { wildIds } from 'storyboard-core/catalogue/wildWalls.js';
import { DoubleSide, Mesh, MeshBasicMaterial, Raycaster, Vector3 } from 'three';
import { placementOf } from '../../storyboard-frontend/src/stage/picture/placement.js';

const material = new MeshBasicMaterial({ side: DoubleSide });
const AXES = [0, 1, 2].flatMap((axis) =>
    [1, -1].map((sign) => new Vector3(0.01, 0.02, 0.03).setComponent(axis, sign).normalize()),
);
const MOST_HIDDEN = 1 / 3;

function meshOf(object, take) {
    if (object.kind === 'character') {
        const figure = buildFigure(object.look, material);
        figure.setDetail('far');
        poseFigure(figure, object, take);
        figure.updateMatrixWorld(true);
        return figure;
    }
    const mesh = new Mesh((object.kind === 'wall' ? buildWall(object) : buildProp(object.assetId)).solid, material);
    mesh.matrixWorld.copy(placementOf(object, take).matrix);
    return mesh;
}

function isInside(lens, mesh) {
    const leavesThroughABack = (direction) => {
        const [hit] = new Raycaster(lens, direction).intersectObject(mesh, false);
        return hit && hit.face.normal.clone().transformDirection(mesh.matrixWorld).dot(direction) > 0;
    };
    return AXES.every(leavesThroughABack);
}

/** Whether the camera is inside something, or its subject is out of frame or hidden. */
export function isBlocked(take) {
    const { camPosition, subject } = take.camera;
    const lens = new Vector3(...camPosition);
    const wild = wildIds(take);
    const solids = take.objects.filter(({ id, kind }) => kind !== 'light' && kind !== 'floor' && !wild.has(id));
    const meshes = new Map(solids.map((object) => [object.id, meshOf(object, take)]));
    if (lens.y < 0 || [...meshes.values()].some((mesh) => isInside(lens, mesh))) return true;

    const bodies = objectsWithIds(take, subject.objectIds.slice(0, featuredCount(subject))).map((object) =>
        bodyOf(object, take),
    );
    if (bodies.some(({ eyes }) => !isInFrame(projectorOf(take.camera)(eyes)))) return true;
    const isHidden = ({ id, eyes }) => {
        const sight = new Vector3(...eyes).sub(lens);
        const others = [...meshes].filter(([otherId]) => otherId !== id).map(([, mesh]) => mesh);
        return (
            new Raycaster(lens, sight.clone().normalize(), 0, sight.length()).intersectObjects(others, false).length > 0
        );
    };
    return bodies.filter(isHidden).length > bodies.length * MOST_HIDDEN;
}
