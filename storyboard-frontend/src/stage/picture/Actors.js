import { buildFigure, poseFigure } from 'storyboard-core/catalogue/figures.js';
import { Sphere } from 'three';

const STAYING_NEAR = 1.15;

/** The characters' figures, one draw call each. */
export default class Actors {
    constructor(scene, materials) {
        this.scene = scene;
        this.plain = materials.skin();
        this.selected = materials.skin({}, { isSelected: { value: 1 } });
        this.actors = new Map();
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
        }
        for (const { figure } of before.values()) figure.removeFromParent().dispose();
    }

    enter(look) {
        const figure = buildFigure(look, this.plain.surface);
        this.scene.add(figure);
        return { look, figure, sphere: new Sphere(), isNearIn: {} };
    }

    showView(view) {
        for (const [id, { figure, sphere, isNearIn }] of this.actors) {
            isNearIn[view.name] = view.isLarge(sphere, isNearIn[view.name] ? STAYING_NEAR : 1);
            figure.setDetail(isNearIn[view.name] ? 'near' : 'far');
            figure.material = (view.selection.has(id) ? this.selected : this.plain).surface;
        }
    }

    showCasters() {
        for (const { figure } of this.actors.values()) {
            figure.setDetail('far');
            figure.material = this.plain.caster;
        }
    }

    dispose() {
        this.setCharacters([]);
    }
}
