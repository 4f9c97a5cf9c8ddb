// Draws the app's icon, adaptive icon, splash and favicon into storyboard-frontend/assets.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './support/chromium.js';
import { FRONTEND } from './support/paths.js';

const CRIMSON = '#E41366';
const MINT = '#94FEEC';
const CHARCOAL = '#342E37';

/** From the set's space (x to the right and z to the left, both towards the viewer; y up) to the picture's. */
const project = ([x, y, z]) => [(x - z) * 26, (x + z) * 14 - y * 29 - 0.5];

const face = (fill, ...corners) =>
    `<polygon points="${corners.map(project).join(' ')}" fill="${fill}" stroke="${fill}" stroke-width="0.8"/>`;

const room = [
    face(CHARCOAL, [0, 0, 0], [0, 1, 0], [0, 1, 1], [0, 0, 1]),
    face('#4F4654', [0, 0, 0], [0, 1, 0], [1, 1, 0], [1, 0, 0]),
    face('#FFFFFF', [0, 0, 0], [1, 0, 0], [1, 0, 1], [0, 0, 1]),
    face(MINT, [0.45, 0.42, 0], [0.82, 0.42, 0], [0.82, 0.8, 0], [0.45, 0.8, 0]),
];

const actor = `<g transform="translate(${project([0.5, 0, 0.62])})" fill="${MINT}" stroke="${CHARCOAL}" stroke-width="1.4">
    <ellipse cx="2.5" cy="0.8" rx="10.5" ry="4.6" fill="#DDDDDD" stroke="none"/>
    <path d="M-4.6 0 L-7 -14 Q-7.6 -20.5 0 -20.5 Q7.6 -20.5 7 -14 L4.6 0 Q0 3.4 -4.6 0Z"/>
    <circle cy="-27" r="5.4"/>
</g>`;

const frame = [0, 90, 180, 270].map(
    (angle) =>
        `<path d="M-35 -22 V-35 H-22" transform="rotate(${angle})" fill="none" stroke="#FFFFFF" stroke-width="4.4"/>`,
);

/** `span` is the picture's width, in units where the camera frame is about 75 wide. */
const picture = ({ span, cornerRadius }) => `
    <body style="margin: 0">
    <svg viewBox="${-span / 2} ${-span / 2} ${span} ${span}" stroke-linejoin="round" stroke-linecap="round" style="display: block">
        ${cornerRadius === undefined ? '' : `<rect x="-50%" y="-50%" width="100%" height="100%" rx="${cornerRadius}" fill="${CRIMSON}"/>`}
        ${[...room, actor, ...frame].join('')}
    </svg>`;

const PICTURES = {
    icon: { size: 1024, span: 100, cornerRadius: 0 },
    // Android may crop these two to a circle, and app.json gives their ground.
    'adaptive-icon': { size: 1024, span: 168 },
    splash: { size: 1024, span: 108 },
    favicon: { size: 96, span: 88, cornerRadius: 14 },
};

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();
for (const [name, { size, ...layout }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(picture(layout));
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({ path: path.join(FRONTEND, `assets/${name}.png`), omitBackground: name !== 'icon' });
}
await browser.close();
