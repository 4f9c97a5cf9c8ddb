import { Matrix3 } from 'three';
import { PLAIN_MATERIAL } from '../ModelBuilder.js';
import { damaged, needsFile } from '../refusals.js';

const GLASS_OPACITY = 0.35;
const DARKEST_PAINT = 0.02;

const isInline = (uri) => uri.startsWith('data:');

function pathOf(uri) {
    try {
        return decodeURIComponent(uri);
    } catch {
        return uri;
    }
}

function uvMatrixOf({ offset = [0, 0], rotation = 0, scale = [1, 1] }) {
    return new Matrix3()
        .makeTranslation(...offset)
        .multiply(new Matrix3().makeRotation(-rotation))
        .multiply(new Matrix3().makeScale(...scale));
}

/** A material's `color` and `opacity`, and the `use` that it makes of a texture. */
function paintOf({ pbrMetallicRoughness: base = {}, extensions = {}, emissiveFactor, emissiveTexture }) {
    const older = extensions.KHR_materials_pbrSpecularGlossiness;
    const [red, green, blue, opacity = 1] = older?.diffuseFactor ?? base.baseColorFactor ?? [1, 1, 1];
    // Scans and other shadeless models are often painted black, with their whole picture as a glow.
    const isShadeless = Math.max(red, green, blue) < DARKEST_PAINT && emissiveFactor?.some(Boolean);
    if (isShadeless) return { color: emissiveFactor, opacity, use: emissiveTexture };
    return { color: [red, green, blue], opacity, use: older?.diffuseTexture ?? base.baseColorTexture };
}

/** A glTF document's buffers, pictures and materials, each read once and only if needed. */
export default class Resources {
    #known = new Map();

    constructor({ json, body, inline }, file, files, work) {
        Object.assign(this, { json, body, inline, file, files, work: work.share(0, 0) });
    }

    #once(key, read) {
        if (!this.#known.has(key)) this.#known.set(key, read());
        return this.#known.get(key);
    }

    async #buffer(index) {
        const { uri } = this.json.buffers[index];
        if (!uri) return this.body;
        if (isInline(uri)) return this.inline.bytesOf(uri, this.work);
        const file = this.files.find(pathOf(uri), this.file);
        if (!file) throw needsFile(this.files.noteMissing(pathOf(uri), this.file));
        return this.files.read(file, this.work);
    }

    async bufferView(index) {
        const { buffer, byteOffset = 0, byteLength } = this.json.bufferViews[index];
        const bytes = await this.#once(`buffer ${buffer}`, () => this.#buffer(buffer));
        if (!(byteOffset + byteLength <= bytes.length)) throw damaged('it is cut short');
        return bytes.subarray(byteOffset, byteOffset + byteLength);
    }

    async #image(index) {
        const { uri, bufferView, name = `texture ${index + 1}` } = this.json.images[index];
        if (uri && !isInline(uri)) return this.files.readImage(pathOf(uri), this.file, this.work);
        return this.files.imageOf(
            String(name),
            await (uri ? this.inline.bytesOf(uri, this.work) : this.bufferView(bufferView)),
        );
    }

    /** Adds `uvSet` and `uvMatrix`, which say how the picture is laid on. */
    async material(index) {
        if (index === undefined) return { ...PLAIN_MATERIAL, isDefault: true };
        const { extensions = {}, alphaMode } = this.json.materials[index];
        const { color, opacity, use } = paintOf(this.json.materials[index]);
        const texture = this.json.textures?.[use?.index];
        const source = texture?.source ?? Object.values(texture?.extensions ?? {})[0]?.source;
        const transform = use?.extensions?.KHR_texture_transform;
        const isGlass = extensions.KHR_materials_transmission?.transmissionFactor > 0.5;
        const image = source === undefined ? null : await this.#once(`image ${source}`, () => this.#image(source));
        return {
            // The colour under a texture is usually pure white, which hides a shape.
            color: use && !image ? color.map((part) => part * PLAIN_MATERIAL.color[0]) : color,
            opacity,
            alphaMode: ['MASK', 'BLEND'].includes(alphaMode) ? alphaMode : 'OPAQUE',
            ...(isGlass && { opacity: GLASS_OPACITY, alphaMode: 'BLEND' }),
            image,
            uvSet: transform?.texCoord ?? use?.texCoord,
            uvMatrix: transform && uvMatrixOf(transform),
        };
    }
}
