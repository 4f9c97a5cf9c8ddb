import { groundDistance } from 'storyboard-core/camera/vectors.js';
import { formatLength } from 'storyboard-core/project/units.js';
import { footprintOf, toLocal } from 'storyboard-core/set/footprint.js';
import {
    SHORTEST_WALL,
    cornerMoves,
    moveCorners,
    roomBetween,
    wallBetween,
    withOpeningChanged,
} from 'storyboard-core/set/rooms.js';
import { snapCorner, snapLength } from 'storyboard-core/set/snapping.js';
import { groundAt } from './viewMoves.js';

const CORNER_REACH_POINTS = 16;

function cornerFinder({ stage, grid }, objects) {
    const reach = CORNER_REACH_POINTS * stage.metresPerPoint(stage.view.target);
    return (point, from) => {
        const ground = groundAt(stage, point);
        return ground && snapCorner(ground, { objects, grid, reach, from });
    };
}

// A drawing drag returns `added`, the fields of its new objects, and `draft`, the outline to show meanwhile.

export function drawRoom(context, start) {
    const { take, units } = context;
    const cornerAt = cornerFinder(context, take.objects);
    const from = cornerAt(start);
    return {
        label: 'Add room',
        move(point) {
            const added = roomBetween(from, cornerAt(point), take.objects);
            const [width, , depth] = added[0].scale;
            const corners = footprintOf(added[0]);
            return {
                added: Math.min(width, depth) < SHORTEST_WALL ? [] : added,
                draft: [...corners, corners[0]],
                readout: `${formatLength(width, units)} × ${formatLength(depth, units)}`,
            };
        },
    };
}

export function drawWall(context, start) {
    const cornerAt = cornerFinder(context, context.take.objects);
    const from = cornerAt(start);
    return {
        label: 'Add wall',
        move(point) {
            const to = cornerAt(point, from);
            const length = groundDistance(from, to);
            const added = length < SHORTEST_WALL ? [] : [wallBetween(from, to)];
            return { added, draft: [from, to], readout: formatLength(length, context.units) };
        },
    };
}

export function moveCorner(context, wall, corner) {
    const { objects } = context.take;
    const meeting = moveCorners(objects, cornerMoves(objects, corner, corner)) ?? {};
    const cornerAt = cornerFinder(
        context,
        objects.filter(({ id }) => !meeting[id]),
    );
    return {
        label: 'Move corner',
        move(point) {
            const to = cornerAt(point);
            const changes = to && moveCorners(objects, cornerMoves(objects, corner, [to[0], corner[1], to[2]]));
            return changes && { objects: changes, readout: formatLength(changes[wall.id].scale[0], context.units) };
        },
    };
}

export function slideOpening({ stage, grid }, start, wall, index) {
    const { type, offset } = wall.openings[index];
    const along = (point) => toLocal(wall, groundAt(stage, point))[0];
    const grabbed = along(start);
    return {
        label: `Move ${type}`,
        move(point) {
            const openings = withOpeningChanged(wall, index, {
                offset: snapLength(offset + along(point) - grabbed, grid),
            });
            return { objects: { [wall.id]: { openings } } };
        },
    };
}
