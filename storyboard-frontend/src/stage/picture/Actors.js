import { buildFigure, poseFigure } from 'storyboard-core/catalogue/figures.js';
import { CircleGeometry, Float32BufferAttribute, Matrix4, Sphere } from 'three';
import Batch from './Batch.js';
import { CONTACT_FRAGMENT } from './shaders/surface.js';

const STAYING_NEAR = 1.15;
// In metres: how far the patch under a figure reaches beyond it, and how high it lies, to clear a rug.
const PATCH_MARGIN = 0.2;
const PATCH_LIFT = 0.016;

const PATCH = new CircleGeometry(1, 16).rotateX(-Math.PI / 2);
const DARK_IN_THE_MIDDLE = Array.from({ length: PATCH.attributes.position.count * 3 }, (_, at) => Number(at < 3));
PATCH.setAttribute('color', new Float32BufferAttribute(DARK_IN_THE_MIDDLE, 3));

/** Keeps a figure on the floor where no sun or lamp gives it a shadow. */
function patchUnder({ boundingBox: { min, max }, matrixWorld }) {
    const matrix = new Matrix4()
        .makeScale((max.x - min.x) / 2 + PATCH_MARGIN, 1, (max.z - min.z) / 2 + PATCH_MARGIN)
        .setPosition((min.x + max.x) / 2, PATCH_LIFT, (min.z + max.z) / 2);
    return { shapes: [PATCH], matrix: matrix.premultiply(matrixWorld) };
}

/** The characters' figures, one draw call each. */
export default class Actors {
    constructor(scene, materials) {
        this.scene = scene;
        this.plain = materials.skin({ FIGURE: true });
        this.selected = materials.skin({ FIGURE: true }, { isSelected: { value: 1 } });
        this.actors = new Map();
        const blended = { transparent: true, premultipliedAlpha: true, depthWrite: false };
        this.patches = new Batch(materials, {}, { ...blended, fragmentShader: CONTACT_FRAGMENT });
        scene.add(this.patches.mesh);
    }

    /** `mayHaveChanged(character)` spares the work of posing those who have not. */
    setCharacters(characters, take, mayHaveChanged) {
        const before = this.actors;
        this.actors = new Map();
        for (const character of characters) {
            const kept = before.get(character.id);
            const isKept =
                kept && (kept.look === character.look || JSON.stringify(kept.look) === JSON.stringify(character.look));
            if (isKept) before.delete(character.id);
            const actor = isKept ? kept : this.enter(character.look);
            this.actors.set(character.id, actor);
            if (isKept && !mayHaveChanged(character)) continue;
            poseFigure(actor.figure, character, take);
            actor.figure.updateMatrixWorld(true);
            actor.sphere.copy(actor.figure.boundingSphere).applyMatrix4(actor.figure.matrixWorld);
            actor.patch = patchUnder(actor.figure);
        }
        this.patches.setItems([...this.actors.values()].map(({ patch }) => patch));
        for (const { figure } of before.values()) figure.removeFromParent().dispose();
    }

    enter(look) {
        const figure = buildFigure(look, this.plain.surface);
        this.scene.add(figure);
        return { look, figure, sphere: new Sphere(), isNearIn: {} };
    }

    sphereOf(id) {
        return this.actors.get(id)?.sphere;
    }

    showView(view) {
        this.patches.show('all', () => 0, this.patches.skin.surface);
        for (const [id, { figure, sphere, isNearIn }] of this.actors) {
            isNearIn[view.name] = view.isLarge(sphere, isNearIn[view.name] ? STAYING_NEAR : 1);
            figure.setDetail(isNearIn[view.name] ? 'near' : 'far');
            figure.material = (view.selection.has(id) ? this.selected : this.plain).surface;
        }
    }

    showCasters() {
        this.patches.mesh.visible = false;
        for (const { figure } of this.actors.values()) {
            figure.setDetail('far');
            figure.material = this.plain.caster;
        }
    }

    dispose() {
        this.setCharacters([]);
        this.patches.release();
    }
}
