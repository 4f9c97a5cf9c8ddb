// Bakes the figures' meshes into storyboard-core/src/catalogue/figures/baked/.
// Usage: node tools/bake-figures.js [heads] [hair] [tops] [skirts] [limbs]
import { mkdirSync, writeFileSync } from 'node:fs';
import { SKULL_CENTRE } from 'storyboard-core/catalogue/figures/skeleton.js';
import { onBone } from './bake-figures/anatomy.js';
import { encodeMesh } from './bake-figures/encoding.js';
import { arm, boots, hand, leg, neck, shoes, trainers } from './bake-figures/extremities.js';
import { HAIR } from './bake-figures/hair.js';
import { bakeBeard, bakeHead } from './bake-figures/heads.js';
import { ramp } from './bake-figures/maths.js';
import { byDetail, mapPart } from './bake-figures/meshes.js';
import { TOPS } from './bake-figures/outfits.js';
import { weightsAt } from './bake-figures/skinning.js';
import { SKIRTS } from './bake-figures/skirts.js';
import { HEAD_FRAMES } from './bake-figures/skull.js';
import { trousers } from './bake-figures/tailoring.js';

const FOLDER = new URL('../storyboard-core/src/catalogue/figures/baked/', import.meta.url);

function encodeBodyPart(part) {
    const skinned = mapPart(part, ({ point, drape, weights }) => ({ weights: weights ?? weightsAt(point, drape) }));
    return byDetail((detail) => encodeMesh(skinned[detail], { isHalf: true }));
}

function headWeights({ point: [x, y], isEyeball, paint }, hangs) {
    if (isEyeball) return { [x > 0 ? 'leftEye' : 'rightEye']: 1 };
    // Long hair rests on the shoulders while the head turns.
    const resting = hangs && paint === 'hair' ? 0.85 * ramp(-0.115, -0.24, y) : 0;
    return { head: 1 - resting, chest: resting };
}

function encodeHeadPart(part, hangs = false) {
    const skinned = mapPart(part, (vertex) => ({ weights: headWeights(vertex, hangs) }));
    return byDetail((detail) => encodeMesh(skinned[detail], { offset: onBone('head', SKULL_CENTRE) }));
}

const LIMBS = {
    neck,
    hand,
    arm,
    leg,
    trainers,
    shoes,
    boots,
    trousers: () => trousers({ top: 1.022 }),
    trousersUnderTop: () => trousers({ top: 0.97 }),
    trousersInBoots: () => trousers({ top: 0.8, bottom: 0.31 }),
};

const FILES = {
    heads: () => [
        ...Object.keys(HEAD_FRAMES).map((frame) => [frame, encodeHeadPart(bakeHead(frame))]),
        ['beard', encodeHeadPart(bakeBeard())],
    ],
    hair: () => Object.entries(HAIR).map(([style, make]) => [style, encodeHeadPart(make(), style === 'long')]),
    tops: () =>
        Object.entries(TOPS).flatMap(([outfit, make]) =>
            ['flat', 'curved'].map((figure) => [`${outfit} ${figure}`, encodeBodyPart(make(figure))]),
        ),
    skirts: () =>
        Object.entries(SKIRTS).flatMap(([name, make]) =>
            Object.entries(make()).map(([fall, part]) => [`${name} ${fall}`, encodeBodyPart(part)]),
        ),
    limbs: () => Object.entries(LIMBS).map(([name, make]) => [name, encodeBodyPart(make())]),
};

mkdirSync(FOLDER, { recursive: true });
for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(FILES)) {
    const lines = FILES[name]().map(([key, part]) => `${JSON.stringify(key)}: ${JSON.stringify(part)},\n`);
    const source = `// Written by tools/bake-figures.js. Do not edit.\n// prettier-ignore\nexport default {\n${lines.join('')}};\n`;
    writeFileSync(new URL(`${name}.js`, FOLDER), source);
    console.log(`${name}: ${Math.round(source.length / 1000)} kB`);
}
