import {
    around,
    ball,
    box,
    corners,
    disc,
    drum,
    each,
    hoop,
    lathe,
    limb,
    mirror,
    pointsOf,
    put,
    rod,
    row,
    sheet,
    side,
    spokes,
} from '../kit/parts.js';

// Parts that more than one family uses.

export const TOP = { top: true };
export const FLAT = { turn: [90, 0, 0] };
export const FACE_UP = { turn: [-90, 0, 0] };
export const SIDEWAYS = { turn: [0, 90, 0] };
export const SMOOTH = { smooth: true };

/** Four tapered legs, `x` and `z` from the middle. */
export const legs = (paint, height, x, z, width = 5) =>
    corners(box(paint, [width * 0.65, height, width * 0.65], [x, 0, z], { taper: [1.5, 1.5] }));

export const tabletop = (paint, [width, thickness, depth], height) =>
    box(paint, [width, thickness, depth], [0, height - thickness, 0], { round: 1, top: true });

/** A drawer or cupboard front with its handle. */
export const drawer = (paint, [width, height], at, handle = 'steel') =>
    put(at, box(paint, [width, height, 2]), box(handle, [Math.min(14, width / 3), 1.6, 2.5], [0, height - 8, 2]));

/** A picture's or window's surround, standing on `at`. */
export const surround = (paint, [width, height, depth], bar, at = [0, 0, 0]) =>
    put(
        at,
        mirror(box(paint, [bar, height, depth], [(width - bar) / 2, 0, 0])),
        row(2, [0, height - bar, 0], box(paint, [width - 2 * bar, bar, depth])),
    );

export const flame = (height, at) =>
    put(
        { at, scale: height / 10 },
        limb('flame', '0,0,0,1.4 0,2.5,0,2.7 0.5,6,0,1.5 -0.4,10,0,0', { sides: 5 }),
        limb('ember', '0,0,0.9,1 0,2,1.4,1.9 0.3,6,1.5,0', { sides: 5 }),
    );

export const fire = (height, at) =>
    put(at, each(`0,0,0 ${height / 4},0,2,70,0.65 ${-height / 4},0,3,-50,0.72`, flame(height)));

export const candle = (height, at) =>
    put(
        at,
        drum('cream', 1.2, height, [0, 0, 0], { sides: 5 }),
        limb('ember', `0,${height},0,0.3 0,${height + 1.5},0,0.9 0,${height + 5},0,0`, { sides: 4 }),
    );

/** A tyre and hub on an axle along X, standing on the ground. */
export const wheel = (radius, width, [x, z], hub = 'steel') =>
    put(
        { at: [x, radius, z], turn: [0, 0, -90] },
        lathe('black', `${radius},${-width / 2} ${radius},${width * 0.3} ${radius * 0.86},${width / 2}`, [0, 0, 0], {
            sides: radius > 20 ? 18 : 8,
        }),
        drum(hub, radius * 0.58, width + 3, [0, -width / 2 - 1.5, 0], { sides: radius > 20 ? 12 : 5 }),
    );

export const spokedWheel = (rim, spoke, radius, thickness, [x, z]) =>
    put(
        { at: [x, radius, z], ...SIDEWAYS },
        hoop(rim, radius - thickness, thickness),
        spokes(5, rod(spoke, thickness * 0.4, `0,${thickness - radius} 0,${radius - thickness}`, { sides: 3 })),
        disc(spoke, thickness * 1.8, thickness * 3, [0, 0, -thickness * 1.5], { sides: 7 }),
    );

export const castors = (x, z) => corners(drum('black', 4, 3, [x + 1.5, 4, z], { turn: [0, 0, 90], sides: 7 }));

export const tripod = (paint, height, spread, radius = 1.3) =>
    around(3, rod(paint, radius, `0,0,${-spread} 0,${height},-2`));

/** A gabled roof whose ridge runs along X, with the wall that fills each end. */
export const gable = (paint, wall, [width, height, depth], at, eave = 30) => {
    const [half, out, drop] = [depth / 2, depth / 2 + eave, (-2 * height * eave) / depth];
    const thick = eave * 0.6;
    return put(
        at,
        side(wall, `${-half},0 ${half},0 0,${height}`, width),
        side(
            paint,
            `${-out},${drop} 0,${height} ${out},${drop} ${out},${drop + thick} 0,${height + thick} ${-out},${drop + thick}`,
            width + 2 * eave,
        ),
    );
};

/** Leaves that arch out from one point, as on a palm or fern. */
export const fronds = (paint, count, length, width, rise, at = [0, 0, 0]) => {
    const line = (x, sag) =>
        [0.1, 1, 0.8, 0.02].map((spread, i) => [
            x * spread,
            rise * [0, 0.8, 1, 0.6][i] - sag * spread,
            (length * i) / 3,
        ]);
    return put(at, around(count, sheet(paint, [line(-width, width / 2), line(0, 0), line(width, width / 2)])));
};

export const BOOK_PAINTS = ['wine', 'navy', 'linen', 'green', 'clay', 'teal', 'straw'];

/** Follows 'z,y,radius' points in the middle of an animal; a fourth number is the radius from side to side. */
export const spine = (paint, path, options) =>
    limb(
        paint,
        pointsOf(path).map(([z, y, ...radii]) => [0, y, z, ...radii]),
        { sides: 8, ...options },
    );

/** A left and right limb along 'z,y,radius' points, `x` from the middle. */
export const limbs = (paint, x, path) => mirror(put([x, 0, 0], spine(paint, path, { sides: 6 })));

export const eyes = (radius, at, paint = 'black') => mirror(ball(paint, radius, at, { sides: 5 }));

/** A tool or weapon, written upright with its grip at `height`, that lies on its side when put down. */
export const handheld = (height, fields) => ({ rests: 'side', grip: [0, height, 0], ...fields });
