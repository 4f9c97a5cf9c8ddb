import { aspectRatio } from '../camera/lens.js';
import { arrowPath, moveArrows } from '../camera/moveArrows.js';
import { INK } from './page.js';
import { planSvg } from './planSvg.js';
import { shotFacts } from './shotFacts.js';

export const FRAME_WIDTH = 1920;

const ARROW_FILLS = { camera: '#FFFFFF', actor: '#94FEEC' };

function arrowsSvg(take) {
    const arrows = moveArrows(take);
    if (!arrows.length) return null;
    const size = { width: 400, height: 400 / aspectRatio(take.camera.aspect) };
    const paths = arrows.map(
        (arrow) => `<path d="${arrowPath(arrow, size)}" fill="${ARROW_FILLS[arrow.kind]}" stroke="${INK.strong}"/>`,
    );
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size.width} ${size.height}">${paths.join('')}</svg>`;
}

/** All that a board page needs of a stored shot, but for its picture's `bytes`. */
export function boardShot(parts, take, { units, fields }) {
    return {
        aspect: take.camera.aspect,
        facts: shotFacts(parts, take, units),
        arrows: fields.includes('move') ? arrowsSvg(take) : null,
        plan: fields.includes('plan') ? planSvg(take) : null,
    };
}
