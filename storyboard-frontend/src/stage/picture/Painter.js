import { Box3, Scene, Vector3 } from 'three';
import Actors from './Actors.js';
import { fitDepthRange } from './cameras.js';
import Finisher from './Finisher.js';
import Imports from './Imports.js';
import Lighting from './Lighting.js';
import Materials from './Materials.js';
import { cameraAsObject, placementOf, shownObjects } from './placement.js';
import Scenery from './Scenery.js';
import { areaAround } from './selectionArea.js';
import Shadows from './Shadows.js';
import Surroundings from './Surroundings.js';

// The sun's shadows reach this far beyond the actors, which keeps them crisp on a very large set.
const SHADOW_REACH = 22;
const POSE_MARGIN = new Vector3(1, 0.5, 1);

const isImported = ({ kind, asset }) => (kind === 'image' || kind === 'model') && asset;

function hasSameFields(a, b) {
    for (const field in a) if (a[field] !== b[field]) return false;
    for (const field in b) if (!(field in a)) return false;
    return true;
}

/** The `bounds` of everything, and the `focus` that takes the sun's shadows. */
function extentOf(objects, take) {
    const [bounds, actors] = [new Box3(), new Box3()];
    for (const object of objects) {
        if (object.kind === 'light' || object.kind === 'floor') continue;
        (object.kind === 'character' ? actors : bounds).union(placementOf(object, take).bounds);
    }
    bounds.union(actors.expandByVector(POSE_MARGIN));
    if (bounds.isEmpty()) bounds.setFromCenterAndSize(new Vector3(), POSE_MARGIN);
    // Whole steps, so that shadows do not shimmer while something is dragged.
    const step = bounds.getSize(new Vector3()).length() < 2 ? 0.25 : 1;
    bounds.min.divideScalar(step).floor().multiplyScalar(step);
    bounds.max.divideScalar(step).ceil().multiplyScalar(step);
    const middle = (actors.isEmpty() ? bounds : actors).getCenter(new Vector3()).round();
    return { bounds, focus: new Box3(middle, middle.clone()).expandByScalar(SHADOW_REACH).intersect(bounds) };
}

/** The one path from a take to pixels, for one GL context. */
export default class Painter {
    constructor(renderer, assets, onAssetLoaded) {
        Object.assign(renderer, { autoClear: false });
        this.renderer = renderer;
        this.scene = Object.assign(new Scene(), { matrixWorldAutoUpdate: false });
        this.lighting = new Lighting();
        this.materials = new Materials(this.lighting.uniforms);
        this.shadows = new Shadows(renderer, this.lighting);
        this.finisher = new Finisher(renderer);
        this.scenery = new Scenery(this.scene, this.materials);
        this.actors = new Actors(this.scene, this.materials);
        this.surroundings = new Surroundings(this.scene, this.materials);
        this.imports = new Imports(this.scene, this.materials, assets, () => {
            this.imports.setObjects(this.objects.filter(isImported), this.take);
            this.shadows.expire();
            onAssetLoaded?.();
        });
        this.take = null;
        this.objects = [];
    }

    /** Works only on what differs from the last take. */
    setTake(take) {
        const before = this.take;
        if (take === before) return;
        this.take = take;
        const changed = take.objects === before?.objects && take.backdrop === before.backdrop ? [] : this.adopt(take);
        const { objects } = this;
        const hasSetChanged = !before || changed.length > 0 || take.backdrop?.id !== before.backdrop?.id;
        // A seat, a held prop or whatever is looked at changes a figure without changing its record.
        const hasPropChanged = changed.some(({ kind }) => kind !== 'character' && kind !== 'light');
        const mayHaveChanged = (character) => hasPropChanged || character.lookAt || changed.includes(character);
        const characters = objects.filter(({ kind }) => kind === 'character');
        this.actors.setCharacters(characters, take, mayHaveChanged);
        if (hasSetChanged) {
            this.scenery.setObjects(objects, take);
            this.imports.setObjects(objects.filter(isImported), take);
            this.extent = extentOf(objects, take);
        }
        if (hasSetChanged || !hasSameFields(take.scene, before.scene)) {
            this.lighting.setTake(objects, take);
            this.materials.setHasLamps(this.lighting.lamps.length > 0);
            this.shadows.expire();
        }
    }

    /** Takes over a take's objects, keeping those that are as they were. Returns those that came, went or changed. */
    adopt(take) {
        const before = this.objects;
        const changed = [];
        this.objects = shownObjects(take).map((object, at) => {
            const old = before[at];
            if (old && (old === object || hasSameFields(old, object))) return old;
            changed.push(object);
            if (old && old.id !== object.id) changed.push(old);
            return object;
        });
        return [...changed, ...before.slice(this.objects.length)];
    }

    /** Waits for the take's pictures and models, trying again those that failed before. */
    async loadAssets() {
        this.imports.forgetFailures();
        this.imports.setObjects(this.objects.filter(isImported), this.take);
        await this.imports.whenLoaded();
    }

    /** Comes before `draw`. Returns whether the set had changed, so that there was anything to do. */
    drawShadows(view) {
        const hadChanged = this.shadows.areBehind();
        this.shadows.update(() => this.casters(view.isFine), this.extent, view);
        return hadChanged;
    }

    /** Draws a view (see views.js) into `output`: `{ target, rect }`, where no target means the screen. */
    draw(view, output) {
        const { renderer, scene, take } = this;
        fitDepthRange(view.camera, this.extent.bounds);
        this.lighting.showView(view);
        this.scenery.showView(view, take);
        this.actors.showView(view);
        this.imports.showView(view);
        this.surroundings.showView(view, take, this.imports.backdrop);

        const drawn = this.finisher.target(`${view.name} ${view.isFine}`, view.width, view.height, true);
        renderer.setRenderTarget(drawn);
        renderer.setClearColor(0, 0);
        renderer.clear(true, true, false);
        renderer.render(scene, view.camera);
        const outlineArea = view.selection.size && areaAround(this.spheresOf(view.selection), view.camera, output.rect);
        this.finisher.finish(drawn, view, take, output, outlineArea);
    }

    spheresOf(ids) {
        const { objects, take, actors } = this;
        return [...objects, cameraAsObject(take)]
            .filter(({ id }) => ids.has(id))
            .map((object) => actors.sphereOf(object.id) ?? placementOf(object, take).sphere);
    }

    casters(isFine) {
        for (const part of [this.scenery, this.actors, this.imports, this.surroundings]) part.showCasters(isFine);
        return this.scene;
    }

    dispose() {
        const { scenery, actors, imports, surroundings, shadows, finisher, materials } = this;
        for (const part of [scenery, actors, imports, surroundings, shadows, finisher, materials]) part.dispose();
    }
}
