import { BufferAttribute, BufferGeometry, Color, DataTexture, FloatType, Mesh, RGBAFormat, Sphere } from 'three';

const ATTRIBUTE_SIZES = { position: 3, normal: 3, color: 3, tint: 1, glow: 1 };
const SLOT_FLOATS = 16;
const HAS_COLOR = 1;
const IS_SELECTED = 2;
const chosenColor = new Color();

function mergeShapes(items) {
    const used = items.map(({ shapes }) => [...new Set(shapes)].filter(Boolean));
    const total = used.flat().reduce((sum, shape) => sum + shape.attributes.position.count, 0);
    const attributes = { slot: new BufferAttribute(new Float32Array(total), 1) };
    for (const [name, size] of Object.entries(ATTRIBUTE_SIZES)) {
        attributes[name] = new BufferAttribute(new Float32Array(total * size), size);
    }
    let first = 0;
    const starts = used.map((shapes, slot) => {
        const startOf = new Map();
        for (const shape of shapes) {
            const { count } = shape.attributes.position;
            for (const [name, size] of Object.entries(ATTRIBUTE_SIZES)) {
                if (shape.attributes[name]) attributes[name].array.set(shape.attributes[name].array, first * size);
            }
            attributes.slot.array.fill(slot, first, first + count);
            startOf.set(shape, { first, indices: null });
            first += count;
        }
        return startOf;
    });
    const capacity = used.reduce((sum, shapes) => sum + Math.max(0, ...shapes.map(({ index }) => index.count)), 0);
    return { attributes, starts, capacity };
}

function shiftedIndices(shape, start) {
    if (!start.indices) {
        const indices = new Uint32Array(shape.index.array);
        for (let at = indices.length - 1, { first } = start; at >= 0; at--) indices[at] += first;
        start.indices = indices;
    }
    return start.indices;
}

const hasSameShapes = (a, b) => a === b || a.shapes.every((shape, variant) => shape === b.shapes[variant]);

/**
 * Many objects in one draw call. Each item is `{ id, shapes, matrix, color }`, where `shapes` are variants of
 * which one is drawn. Vertices stay in their object's own space and a small texture holds the matrices,
 * so that dragging, recolouring or selecting an object merges nothing again.
 */
export default class Batch {
    constructor(materials, defines, options) {
        this.slots = { value: null };
        this.skin = materials.skin({ ...defines, BATCH: true }, { slots: this.slots }, options);
        this.mesh = new Mesh(undefined, this.skin.surface);
        this.mesh.frustumCulled = false;
        this.items = [];
        this.selection = new Set();
        this.views = new Map();
    }

    setItems(items) {
        const before = this.items;
        const isMerged = items.length === before.length && items.every((item, at) => hasSameShapes(item, before[at]));
        this.items = items;
        if (!isMerged) {
            this.release();
            this.merged = mergeShapes(items);
            const rows = Math.max(1, items.length);
            this.slots.value = new DataTexture(new Float32Array(rows * SLOT_FLOATS), 4, rows, RGBAFormat, FloatType);
        }
        items.forEach((item, slot) => (!isMerged || item !== before[slot]) && this.writeSlot(slot));
    }

    select(selection) {
        const before = this.selection;
        this.selection = selection;
        if (selection === before) return;
        this.items.forEach(({ id }, slot) => selection.has(id) !== before.has(id) && this.writeSlot(slot));
    }

    writeSlot(slot) {
        const { id, matrix, color } = this.items[slot];
        const { data } = this.slots.value.image;
        const start = slot * SLOT_FLOATS;
        for (let cell = 0; cell < 12; cell++) data[start + cell] = matrix.elements[(cell % 4) * 4 + (cell >> 2)];
        if (color) chosenColor.set(color).toArray(data, start + 12);
        data[start + 15] = (color ? HAS_COLOR : 0) + (this.selection.has(id) ? IS_SELECTED : 0);
        this.slots.value.needsUpdate = true;
    }

    /** Readies the mesh for a pass. Each named view keeps its own triangles, so passes do not undo each other. */
    show(viewName, variantOf, material) {
        this.mesh.visible = this.items.length > 0;
        if (!this.mesh.visible) return;
        if (!this.views.has(viewName)) {
            const geometry = new BufferGeometry().setIndex(
                new BufferAttribute(new Uint32Array(this.merged.capacity), 1),
            );
            // three.js would measure every vertex for a sphere, which it needs only to sort what it draws.
            geometry.boundingSphere = new Sphere();
            Object.assign(geometry.attributes, this.merged.attributes);
            this.views.set(viewName, { geometry, variants: null });
        }
        const view = this.views.get(viewName);
        const variants = this.items.map((item, slot) => variantOf(item, view.variants?.[slot]));
        if (!view.variants || variants.some((variant, slot) => variant !== view.variants[slot])) {
            view.variants = variants;
            this.writeTriangles(view);
        }
        this.mesh.geometry = view.geometry;
        this.mesh.material = material;
        this.mesh.visible = view.geometry.drawRange.count > 0;
    }

    writeTriangles({ geometry, variants }) {
        let count = 0;
        this.items.forEach(({ shapes }, slot) => {
            const shape = shapes[variants[slot]];
            if (!shape) return;
            geometry.index.array.set(shiftedIndices(shape, this.merged.starts[slot].get(shape)), count);
            count += shape.index.count;
        });
        geometry.index.needsUpdate = true;
        geometry.setDrawRange(0, count);
    }

    release() {
        for (const { geometry } of this.views.values()) geometry.dispose();
        this.views.clear();
        this.slots.value?.dispose();
    }
}
