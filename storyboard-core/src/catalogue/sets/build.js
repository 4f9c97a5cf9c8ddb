import { toRadians } from '../../camera/lens.js';
import { add } from '../../camera/vectors.js';
import { toLocal, toWorld } from '../../set/footprint.js';
import { newLight, shiningAt } from '../../set/lights.js';
import { roomBetween, withNewOpening } from '../../set/rooms.js';
import { WALL_GAP } from '../../set/snapping.js';
import { newProp, propById } from '../props.js';

// A set is data. Its acting area is at the origin, and its master looks from +Z.
//   room:   { size: [width, depth], height, walls, floor, ceiling }, the last three colours, and for each of back,
//           left, right and front a list of [propId, along, extras], where 'doorway' and 'window' cut openings
//   isSeated: actors start in its seats; isConfined: and stay there, whatever the action says
//   ground: the colour outdoors
//   deck:   { size, at, color }, a floor with no walls, such as planking or the sea
//   pieces: [propId, x, z, turn in degrees, extras]
//   extras: { color, scale, y, top: [[propId, x, z, turn]] }
//   lamps:  [x, y, z] of each practical light

const SIDES = { back: [0, -1], left: [-1, 0], right: [1, 0], front: [0, 1] };
const OPENING_TYPES = { doorway: 'door', window: 'window' };

/** The highest of a prop's surfaces over a point, so that a throne stands on the top step. */
function topHeightAt({ surfaces, size }, x, z) {
    const under = surfaces.filter(
        ({ position, size: [width, depth] }) =>
            Math.abs(x - position[0]) <= width / 2 && Math.abs(z - position[2]) <= depth / 2,
    );
    return under.length ? Math.max(...under.map(({ position }) => position[1])) : (surfaces[0]?.position[1] ?? size[1]);
}

function piece(id, position, yaw, { color, scale = 1, y, top = [] } = {}, ceiling = 0) {
    const prop = propById(id);
    if (!prop) throw new Error(`A set names the unknown prop "${id}"`);
    const hangsAt = prop.mount?.on === 'ceiling' ? ceiling - prop.size[1] * scale : prop.mount?.height;
    const placed = {
        ...newProp(id),
        position: [position[0], y ?? position[1] + (hangsAt ?? 0), position[2]],
        rotation: [0, yaw, 0],
        scale: [scale, scale, scale],
        color,
    };
    const onTop = top.flatMap(([topId, x, z, turn = 0]) =>
        piece(topId, toWorld(placed, [x, topHeightAt(prop, x / scale, z / scale) * scale, z]), yaw + toRadians(turn)),
    );
    return [placed, ...onTop];
}

function dressedSide(room, side, walls) {
    const [outX, outZ] = SIDES[side];
    const middle = [(outX * room.size[0]) / 2, 0, (outZ * room.size[1]) / 2];
    const wall = {
        ...walls.find(({ position }) => Math.hypot(position[0] - middle[0], position[2] - middle[2]) < 0.01),
        color: room.walls,
    };
    wall.scale = [wall.scale[0], room.height, wall.scale[2]];
    const yaw = Math.atan2(-outX, -outZ);
    const pieces = (room[side] ?? []).flatMap(([id, along, extras]) => {
        const onWall = add(middle, outZ ? [along, 0, 0] : [0, 0, along]);
        if (id in OPENING_TYPES) {
            wall.openings = withNewOpening(wall, OPENING_TYPES[id], toLocal(wall, onWall)[0]);
            Object.assign(wall.openings.at(-1), extras);
            return id === 'doorway' && !extras ? piece('door', onWall, yaw) : [];
        }
        const inward = (wall.scale[2] + propById(id)?.size[2] * (extras?.scale ?? 1)) / 2 + WALL_GAP;
        return piece(id, add(onWall, [-outX * inward, 0, -outZ * inward]), yaw, extras, room.height);
    });
    return [wall, ...pieces];
}

function roomObjects(room) {
    const corner = [room.size[0] / 2, 0, room.size[1] / 2];
    const [floor, ...walls] = roomBetween([-corner[0], 0, -corner[2]], corner);
    const sides = Object.keys(SIDES).flatMap((side) => dressedSide(room, side, walls));
    return [{ ...floor, color: room.floor, ceiling: room.height, ceilingColor: room.ceiling }, ...sides];
}

const KEY_PLACE = [1.6, 2.4, 2.1];
const FILL_PLACE = [-0.4, 2.1, 1.6];
const FACES = [0, 1.3, -0.3];

const light = (type, fields) => ({ ...newLight(type), rotation: [0, 0, 0], scale: [1, 1, 1], ...fields });

function lights({ room, lamps = [] }, timeOfDay) {
    const isDark = timeOfDay === 'night' || timeOfDay === 'dusk';
    const lit = isDark ? lamps : lamps.slice(0, room ? 1 : 0);
    const practicals = lit.map((position) => light('lantern', { position, intensity: isDark ? 3 : 1.5 }));
    if (timeOfDay !== 'night') return practicals;
    // At night a key keeps the faces readable: lamplight indoors and moonlight outside.
    const key = light('spot', {
        name: 'Key light',
        position: KEY_PLACE,
        rotation: shiningAt(KEY_PLACE, FACES),
        coneAngle: 90,
    });
    const fill = light('lantern', { name: 'Fill light', position: FILL_PLACE, intensity: 2.5 });
    return [
        { ...key, intensity: room ? 3.5 : 5, lightColor: room ? '#ffe6c7' : '#cfe0ff' },
        ...(room ? [] : [fill]),
        ...practicals,
    ];
}

function deckObject({ size, at = [0, 0], color }) {
    return {
        kind: 'floor',
        name: 'Floor',
        position: [at[0], 0, at[1]],
        rotation: [0, 0, 0],
        scale: [size[0], 1, size[1]],
        color,
    };
}

/** The fields of every object in a set, lit for the time of day. */
export function objectsOfSet(set, timeOfDay) {
    const room = set.room && { height: 2.7, ...set.room };
    const pieces = set.pieces.flatMap(([id, x, z, turn = 0, extras]) =>
        piece(id, [x, 0, z], toRadians(turn), extras, room?.height),
    );
    return [
        ...(room ? roomObjects(room) : []),
        ...(set.deck ? [deckObject(set.deck)] : []),
        ...pieces,
        ...lights(set, timeOfDay),
    ];
}
