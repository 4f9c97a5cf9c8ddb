import escapeHtml from 'escape-html';
import { boxAround, footprintOf } from '../set/footprint.js';
import { PLAN_INKS, planOf } from '../set/plan.js';
import { INK } from './page.js';

const SIDE = 140;
const MARGIN_M = 1;
const SMALLEST_SPAN_M = 4;
const NAME_LENGTH = 10;

/** The camera, the actors and the room; or with no room, enough ground around them. */
function extentOf({ camera, objects }) {
    const rooms = objects.filter(({ kind }) => kind === 'floor').flatMap(footprintOf);
    const actors = objects.filter(({ kind }) => kind === 'character').map(({ position }) => position);
    const { centre, size } = boxAround([
        camera.camPosition,
        ...(rooms.length + actors.length ? [...rooms, ...actors] : [[0, 0, 0]]),
    ]);
    return { centre, span: Math.max(SMALLEST_SPAN_M, size[0] + 2 * MARGIN_M, size[2] + 2 * MARGIN_M) };
}

/** A shot's overhead plan, as a square drawing. */
export function planSvg(take) {
    const { centre, span } = extentOf(take);
    const onPage = (point) =>
        [0, 2].map((axis) => (SIDE / 2 + ((point[axis] - centre[axis]) * SIDE) / span).toFixed(1));
    const shapeSvg = ({ ink, points, isClosed }) => {
        const { fill = 'none', opacity = 1, stroke = 'none', width = 0 } = PLAN_INKS[ink];
        const paint = `fill="${isClosed ? fill : 'none'}" fill-opacity="${opacity}" stroke="${stroke}" stroke-width="${width * 0.6}"`;
        return `<path d="M${points.map(onPage).join('L')}${isClosed ? 'Z' : ''}" ${paint}/>`;
    };
    const nameSvg = ({ text, at }) => {
        const [x, y] = onPage([at[0], 0, at[2] - 0.45]);
        const name = escapeHtml([...text].slice(0, NAME_LENGTH).join(''));
        return `<text x="${x}" y="${y}" font-size="8" text-anchor="middle" fill="${INK.strong}">${name}</text>`;
    };
    const marks = planOf(take);
    const drawn = [
        `<rect width="${SIDE}" height="${SIDE}" fill="#EEEEEE"/>`,
        ...marks.flatMap(({ shapes }) => shapes).map(shapeSvg),
        ...marks.filter(({ label }) => label?.kind === 'actor').map(({ label }) => nameSvg(label)),
    ];
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">${drawn.join('')}</svg>`;
}
