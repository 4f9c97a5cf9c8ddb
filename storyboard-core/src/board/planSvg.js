import escapeHtml from 'escape-html';
import { clamp } from '../camera/vectors.js';
import { boxAround, footprintOf } from '../set/footprint.js';
import { PLAN_INKS, planOf } from '../set/plan.js';
import { INK, textWidth } from './page.js';

const SIDE = 140;
const MARGIN_M = 0.6;
const LARGEST_ROOM_M = 10;
const NAME_SIZE = 9;
const ACTOR_RADIUS_M = 0.3;
const SMALLEST_SPAN_M = 4;
const NAME_LENGTH = 10;
// A plan is printed small, so its furniture stands back.
const INKS = { ...PLAN_INKS, prop: { ...PLAN_INKS.prop, stroke: '#A19BA5' } };

const spanOf = ({ size }) => Math.max(size[0], size[2]);

/** The camera and the actors, with their moves, and each floor that is small enough to be a room. */
function extentOf({ camera, objects }) {
    const rooms = objects
        .filter(({ kind }) => kind === 'floor')
        .map(footprintOf)
        .filter((corners) => spanOf(boxAround(corners)) <= LARGEST_ROOM_M);
    const actors = objects.filter(({ kind }) => kind === 'character');
    const marks = actors.flatMap(({ position, endMark }) => [position, endMark?.position ?? position]);
    const seen = [...rooms.flat(), ...marks];
    const lenses = [camera.camPosition, (camera.move ?? camera).camPosition];
    const box = boxAround([...lenses, ...(seen.length ? seen : [[0, 0, 0]])]);
    return { centre: box.centre, span: Math.max(SMALLEST_SPAN_M, spanOf(box) + 2 * MARGIN_M) };
}

/** A name on a white ground, kept inside the plan. */
function nameTag(text, middle, baseline) {
    const name = [...text].slice(0, NAME_LENGTH).join('');
    const width = textWidth(name, NAME_SIZE);
    const x = clamp(middle, width / 2, SIDE - width / 2);
    const y = clamp(baseline, NAME_SIZE, SIDE - 2);
    return `<rect x="${x - width / 2}" y="${y - NAME_SIZE + 1}" width="${width}" height="${NAME_SIZE}" fill="#FFFFFF" fill-opacity="0.8"/>
<text x="${x}" y="${y}" font-size="${NAME_SIZE}" text-anchor="middle" fill="${INK.strong}">${escapeHtml(name)}</text>`;
}

/** A shot's overhead plan, as a square drawing. */
export function planSvg(take) {
    const { centre, span } = extentOf(take);
    const onPage = (point) =>
        [0, 2].map((axis) => (SIDE / 2 + ((point[axis] - centre[axis]) * SIDE) / span).toFixed(1));
    const shapeSvg = ({ ink, points, isClosed }) => {
        const { fill = 'none', opacity = 1, stroke = 'none', width = 0 } = INKS[ink];
        const paint = `fill="${isClosed ? fill : 'none'}" fill-opacity="${opacity}" stroke="${stroke}" stroke-width="${width * 0.6}"`;
        return `<path d="M${points.map(onPage).join('L')}${isClosed ? 'Z' : ''}" ${paint}/>`;
    };
    // Names go above and below by turns, so that those of two who stand together do not collide.
    const nameSvg = ({ text, at }, place) => {
        const isAbove = place % 2 === 0;
        const [x, y] = onPage([at[0], 0, at[2] + (isAbove ? -ACTOR_RADIUS_M : ACTOR_RADIUS_M)]);
        return nameTag(text, Number(x), Number(y) + (isAbove ? -2 : NAME_SIZE));
    };
    const marks = planOf(take);
    const names = marks.map(({ label }) => label).filter((label) => label?.kind === 'actor');
    const [lensX, lensY] = onPage(take.camera.camPosition);
    const drawn = [
        `<rect x="0.5" y="0.5" width="${SIDE - 1}" height="${SIDE - 1}" fill="#F5F5F5" stroke="${INK.rule}"/>`,
        ...marks.flatMap(({ shapes }) => shapes).map(shapeSvg),
        ...names.sort((a, b) => a.at[2] - b.at[2]).map(nameSvg),
        `<circle cx="${lensX}" cy="${lensY}" r="3" fill="${INKS.camera.stroke}"/>`,
    ];
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">${drawn.join('')}</svg>`;
}
