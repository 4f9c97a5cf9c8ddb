import { Box3, Color, Vector2, Vector3 } from 'three';
import MeshBuilder from './MeshBuilder.js';
import { nothingToSee } from './refusals.js';

// Without normals, a light model is taken to have hard edges, and a dense one to be a smooth scan.
const MOST_FACETED_TRIANGLES = 20000;
const FAINTEST = 0.1;

export const PLAIN_MATERIAL = { color: [0.35, 0.35, 0.35], opacity: 1, alphaMode: 'OPAQUE', image: null };

/** What a reader fills in and hands to `addVertex`, again and again. */
export const newVertex = () => ({
    position: new Vector3(),
    normal: new Vector3(),
    uv: new Vector2(),
    color: new Color(),
});

/** Merges a model's surfaces into as few meshes as can be drawn: colours go to the vertices. */
export default class ModelBuilder {
    #meshes = new Map();
    #extent = { box: new Box3(), origin: null };
    #looseBox = new Box3();

    meshFor({ image, opacity, alphaMode }) {
        const shown = alphaMode === 'BLEND' ? Math.min(1, Math.max(0, Math.round(opacity * 20) / 20 || 0)) : 1;
        const material = { image, opacity: shown, alphaMode: image || shown < 1 ? alphaMode : 'OPAQUE' };
        if (!this.#meshes.has(image?.bytes)) this.#meshes.set(image?.bytes, {});
        const kinds = this.#meshes.get(image?.bytes);
        return (kinds[material.alphaMode + shown] ??= new MeshBuilder(material, this.#extent));
    }

    /** A lone point, or the end of a line. It counts towards the file's size, and is not drawn. */
    addLoosePoint(position) {
        if (position.lengthSq() < Infinity) this.#looseBox.expandByPoint(position);
    }

    /** `{ meshes, triangles, size, wholeSize, hasLines }`, centred on the origin and standing on y = 0. */
    async finish(work) {
        const builders = [...this.#meshes.values()].flatMap(Object.values).filter(({ indices }) => indices.length);
        const surfaces = builders.filter(({ hasArea }) => hasArea);
        if (!surfaces.length) throw nothingToSee();
        // Some exporters write transparency where opacity belongs.
        if (surfaces.every(({ material }) => material.opacity < FAINTEST)) {
            for (const { material } of surfaces) Object.assign(material, { opacity: 1, alphaMode: 'OPAQUE' });
        }
        const { box, origin } = this.#extent;
        const trianglesIn = ({ indices }) => indices.length / 3;
        const triangles = builders.reduce((sum, builder) => sum + trianglesIn(builder), 0);
        const foot = box.getCenter(new Vector3()).setY(box.min.y);
        const options = { offset: origin.clone().sub(foot), isFaceted: triangles <= MOST_FACETED_TRIANGLES };
        const meshes = await work.divide(builders, trianglesIn, (builder, share) => builder.finish(options, share));
        const [size, wholeSize] = [box, box.clone().union(this.#looseBox)].map((measured) =>
            measured.getSize(new Vector3()).toArray(),
        );
        return { meshes, triangles, size, wholeSize, hasLines: !this.#looseBox.isEmpty() };
    }
}
