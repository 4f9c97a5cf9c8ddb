import { buildCeiling, buildFloor, buildWall, buildWallStub } from 'storyboard-core/catalogue/architecture.js';
import { buildProp, propById } from 'storyboard-core/catalogue/props.js';
import { isSpot } from 'storyboard-core/set/lights.js';
import Batch from './Batch.js';
import { fixtureShape, frustumShape } from './fixtures.js';
import { cameraAsObject, placementOf } from './placement.js';

// A prop's variants are near and far; a wall's are standing and a stub.
const FULL = 0;
const REDUCED = 1;
const ABSENT = 2;
// Keeps a prop at the limit from flickering between its variants.
const STAYING_NEAR = 1.25;
const MOST_DETAILED_CASTERS = 150;
// Beyond this many props, their full geometry would not fit a phone's memory.
const MOST_DETAILED_PROPS = 500;

const builtByScale = new WeakMap();

/** Geometry is kept for as long as the size that it was built for, so moving a wall builds nothing. */
function architectureOf(object) {
    const recipe = [object.kind, object.openings, object.ceiling, object.ceilingColor, Boolean(object.color)];
    const kept = builtByScale.get(object.scale);
    if (kept?.recipe.every((part, at) => part === recipe[at])) return kept.pieces;
    const pieces =
        object.kind === 'wall'
            ? [{ part: 'wall', variants: [buildWall(object), buildWallStub(object)] }]
            : [{ part: 'floor', variants: [buildFloor(object)] }];
    if (object.ceiling) pieces.push({ part: 'ceiling', variants: [buildCeiling(object)] });
    builtByScale.set(object.scale, { recipe, pieces });
    return pieces;
}

function piecesOf(object) {
    const { kind, assetId } = object;
    if (kind === 'wall' || kind === 'floor') return architectureOf(object);
    if (kind === 'light') {
        return [{ part: 'fixture', variants: [{ solid: fixtureShape(isSpot(object) ? 'spot' : 'lantern') }] }];
    }
    if (kind === 'camera') {
        return [
            { part: 'camera', variants: [{ solid: fixtureShape('camera') }] },
            { part: 'frustum', variants: [{ solid: frustumShape(object.camera) }] },
        ];
    }
    const isCatalogued = (kind === 'prop' || kind === 'shape') && propById(assetId);
    return isCatalogued ? [{ part: 'prop', variants: [buildProp(assetId), buildProp(assetId, 'far')] }] : [];
}

const BATCH_OF_PART = { prop: 'props', wall: 'rooms', floor: 'rooms', ceiling: 'rooms' };
const itemsByPlacement = new WeakMap();

function itemsOf(object, take) {
    const placement = placementOf(object, take);
    if (!itemsByPlacement.has(placement)) {
        const { matrix, sphere } = placement;
        const color = object.lightColor ?? object.color;
        const items = piecesOf(object).flatMap(({ part, variants }) =>
            ['solid', 'glass']
                .map((layer) => ({
                    id: part === 'ceiling' || part === 'frustum' ? null : object.id,
                    ownerId: object.id,
                    part,
                    batch: BATCH_OF_PART[part] ? `${BATCH_OF_PART[part]}-${layer}` : 'fixtures',
                    shapes: variants.map((variant) => variant[layer]),
                    matrix,
                    sphere,
                    color,
                }))
                .filter(({ shapes }) => shapes.some(Boolean)),
        );
        itemsByPlacement.set(placement, items);
    }
    return itemsByPlacement.get(placement);
}

const lightOnly = (item) => (item.light ??= { ...item, shapes: item.shapes.map(() => item.shapes[REDUCED]) });

function variantInView(view, { part, ownerId, sphere }, before) {
    if (part === 'floor') return FULL;
    if (view.dropped.has(ownerId)) return part === 'wall' && view.showsStubs ? REDUCED : ABSENT;
    if (part === 'prop') return view.isLarge(sphere, before === FULL ? STAYING_NEAR : 1) ? FULL : REDUCED;
    if (part === 'wall' || part === 'ceiling') return FULL;
    return view.shownFixtures.includes(part) ? FULL : ABSENT;
}

// Dropped walls and ceilings still cast, so the light stays as it was when the camera steps outside.
const variantAsCaster = ({ part }, propVariant) => (part === 'prop' ? propVariant : part === 'floor' ? ABSENT : FULL);

/** Props, walls, floors, lamps and the camera's body, merged into a handful of draw calls. */
export default class Scenery {
    constructor(scene, materials) {
        // Rooms are apart from props so that resizing a wall merges only the walls again.
        this.batches = {
            'props-solid': new Batch(materials),
            'rooms-solid': new Batch(materials),
            'props-glass': new Batch(materials, { GLASS: true }),
            'rooms-glass': new Batch(materials, { GLASS: true }),
            fixtures: new Batch(materials, { FIXTURE: true }),
        };
        this.batches['rooms-solid'].mesh.renderOrder = 1;
        this.lamps = [];
        for (const { mesh } of Object.values(this.batches)) scene.add(mesh);
    }

    setObjects(objects, take) {
        const items = Object.fromEntries(Object.keys(this.batches).map((name) => [name, []]));
        for (const object of objects) {
            for (const item of itemsOf(object, take)) items[item.batch].push(item);
        }
        this.lamps = items.fixtures;
        if (items['props-solid'].length > MOST_DETAILED_PROPS)
            items['props-solid'] = items['props-solid'].map(lightOnly);
        for (const name in items) if (name !== 'fixtures') this.batches[name].setItems(items[name]);
    }

    showView(view, take) {
        if (view.shownFixtures.length && this.fixturesTake !== take) {
            this.fixturesTake = take;
            this.batches.fixtures.setItems([...this.lamps, ...itemsOf(cameraAsObject(take), take)]);
        }
        const variantOf = (item, before) => variantInView(view, item, before);
        for (const batch of Object.values(this.batches)) {
            batch.select(view.selection);
            batch.show(view.name, variantOf, batch.skin.surface);
        }
    }

    showCasters(isFine) {
        const propVariant =
            isFine && this.batches['props-solid'].items.length <= MOST_DETAILED_CASTERS ? FULL : REDUCED;
        const variantOf = (item) => variantAsCaster(item, propVariant);
        for (const [name, batch] of Object.entries(this.batches)) {
            if (name.endsWith('solid')) batch.show(`shadow ${propVariant}`, variantOf, batch.skin.caster);
            else batch.mesh.visible = false;
        }
    }

    dispose() {
        for (const batch of Object.values(this.batches)) batch.release();
    }
}
