import { Color, Mesh, PlaneGeometry } from 'three';
import { disposeParts, loadModel } from './loadModel.js';
import { uniformsOf } from './Materials.js';
import { placementOf } from './placement.js';

function pictureParts(map) {
    const geometry = new PlaneGeometry(map.image.width / map.image.height, 1).translate(0, 0.5, 0);
    // Textures are uploaded top row first.
    geometry.attributes.uv.array.set([0, 0, 1, 0, 0, 1, 1, 1]);
    return [{ geometry, map, color: new Color(1, 1, 1), opacity: 1, alphaMode: 'BLENDED' }];
}

/** What a person brought in: backdrops, image props and models. `assets` is `{ read(hash), decodeImage(bytes) }`. */
export default class Imports {
    constructor(scene, materials, assets, onLoaded) {
        Object.assign(this, { scene, materials, assets, onLoaded });
        this.loads = new Map();
        this.placed = new Map();
    }

    load(hash, kind) {
        if (!this.loads.has(hash)) {
            const load = { parts: null };
            const { read, decodeImage } = this.assets;
            const decode = (bytes) =>
                kind === 'model' ? loadModel(bytes, decodeImage) : decodeImage(bytes).then(pictureParts);
            load.done = read(hash)
                .then(decode)
                .then((parts) => {
                    load.parts = parts;
                    if (this.loads.get(hash) === load) this.onLoaded();
                    else disposeParts(parts);
                })
                .catch((error) => {
                    load.error = error;
                });
            this.loads.set(hash, load);
        }
        return this.loads.get(hash);
    }

    /** Resolves when every asset of the take is ready. Rejects if one cannot be read. */
    async whenLoaded() {
        await Promise.all([...this.loads.values()].map(({ done }) => done));
        const failed = [...this.loads.values()].find(({ error }) => error);
        if (failed) throw failed.error;
    }

    forgetFailures() {
        for (const [hash, { error }] of this.loads) if (error) this.loads.delete(hash);
    }

    setObjects(objects, take) {
        const before = this.placed;
        const wanted = new Set([take.backdrop?.id, ...objects.map(({ assetId }) => assetId)]);
        this.placed = new Map();
        this.backdrop = take.backdrop && this.load(take.backdrop.id, 'image').parts?.[0].map;
        for (const object of objects) {
            const { parts } = this.load(object.assetId, object.kind);
            if (!parts) continue;
            const isKept = before.get(object.id)?.parts === parts;
            const meshes = isKept ? before.get(object.id).meshes : parts.map((part) => this.meshOf(part));
            if (isKept) before.delete(object.id);
            this.placed.set(object.id, { parts, meshes });
            for (const mesh of meshes) mesh.matrixWorld.copy(placementOf(object, take).matrix);
        }
        for (const mesh of [...before.values()].flatMap(({ meshes }) => meshes)) {
            this.materials.free(mesh.removeFromParent().userData);
        }
        for (const [hash, { parts }] of this.loads) {
            if (wanted.has(hash)) continue;
            disposeParts(parts ?? []);
            this.loads.delete(hash);
        }
    }

    meshOf({ geometry, map, color, opacity, alphaMode }) {
        const defines = { TEXTURED: true, ...(alphaMode && { [alphaMode]: true }) };
        const uniforms = uniformsOf({ map, baseColor: color, opacity });
        const skin = this.materials.skin(defines, uniforms, { vertexColors: geometry.hasAttribute('color') });
        const mesh = Object.assign(new Mesh(geometry, skin.surface), { userData: skin });
        this.scene.add(mesh);
        return mesh;
    }

    showView({ selection }) {
        for (const [id, { meshes }] of this.placed) {
            for (const mesh of meshes) {
                mesh.material = mesh.userData.surface;
                mesh.userData.uniforms.isSelected.value = Number(selection.has(id));
            }
        }
    }

    showCasters() {
        for (const { meshes } of this.placed.values()) for (const mesh of meshes) mesh.material = mesh.userData.caster;
    }

    dispose() {
        this.setObjects([], {});
    }
}
