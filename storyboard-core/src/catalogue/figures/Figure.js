import { Box3, DetachedBindMode, Matrix4, SkinnedMesh, Sphere } from 'three';
import { actingOf } from './acting.js';
import { slidersOf } from './expressions.js';
import FigureGeometry from './FigureGeometry.js';
import { capsulesAround } from './landmarks.js';
import { proportionsOf } from './proportions.js';
import Rig from './rig.js';
import { fallOf } from './wardrobe.js';

// Room for hair and clothes beyond the body's capsules, in metres.
const BOUNDS_MARGIN = 0.04;

class Figure extends SkinnedMesh {
    #look;
    #geometries = { hanging: {}, lapped: {} };
    #detail = 'near';
    #fall = 'hanging';
    #joints = null;
    #sliders = {};

    constructor(look, material) {
        super(undefined, material);
        this.#look = look;
        this.rotation.order = 'YXZ';
        this.bindMode = DetachedBindMode;
        this.bind(new Rig(), new Matrix4());
        this.boundingBox = new Box3();
        this.boundingSphere = new Sphere();
    }

    /** 'near' holds a close-up; 'far' is for a figure that is small in the frame. */
    setDetail(detail) {
        this.#detail = detail;
        const geometries = this.#geometries[this.#fall];
        this.geometry = geometries[detail] ??= new FigureGeometry(this.#look, detail, this.#fall);
        this.geometry.showExpression(this.#sliders);
    }

    act(joints, sliders) {
        this.#sliders = sliders;
        this.#fall = fallOf(this.#look, joints);
        this.setDetail(this.#detail);
        if (joints === this.#joints) return;
        this.#joints = joints;
        this.skeleton.follow(joints, proportionsOf(this.#look));
        this.boundingBox.makeEmpty();
        const ball = new Box3();
        for (const { start, end, radius } of capsulesAround(joints)) {
            this.boundingBox.union(ball.setFromPoints([start, end]).expandByScalar(radius + BOUNDS_MARGIN));
        }
        this.boundingBox.getBoundingSphere(this.boundingSphere);
    }

    dispose() {
        for (const geometry of Object.values(this.#geometries).flatMap(Object.values)) geometry.dispose();
        this.skeleton.dispose();
    }
}

/** Places a figure and gives it a character's pose, expression and gaze. */
export function poseFigure(figure, character, take) {
    figure.position.fromArray(character.position ?? [0, 0, 0]);
    figure.rotation.set(...(character.rotation ?? [0, 0, 0]));
    figure.act(actingOf(character, take).joints, slidersOf(character));
}

/** One skinned mesh, to be given to poseFigure. `material` must use vertex colours, and should use FIGURE_FINISH. */
export const buildFigure = (look, material) => new Figure(look, material);
