import { hexOf } from 'storyboard-core/catalogue/props/kit/paints.js';

/** Turns `{ 'one two': value }` into a Map from each word. */
const byWord = (groups) =>
    new Map(Object.entries(groups).flatMap(([words, value]) => words.split(' ').map((word) => [word, value])));

const PAINTS = 'white cream tan black red orange yellow pink purple navy blue teal mint green olive grey'.split(' ');

/** What each describing word sets. `paint` is a paint of the catalogue's, and `pattern` one of patterns.js. */
export const DESCRIBERS = {
    size: byWord({
        'tall high': [1, 1.3, 1],
        'short low': [1, 0.75, 1],
        'wide broad long': [1.4, 1, 1],
        'narrow thin slim': [0.7, 1, 1],
        'big large': [1.3, 1.3, 1.3],
        'huge giant enormous massive': [2, 2, 2],
        'small little': [0.7, 0.7, 0.7],
        'tiny miniature': [0.4, 0.4, 0.4],
    }),
    wear: byWord({
        'rusty rusted': { hex: '#7d4021', strength: 1 },
        'mossy overgrown': { hex: '#4f6b2f', strength: 0.9 },
        'dirty muddy grimy': { hex: '#5c4a36', strength: 0.55 },
        'old worn weathered dusty': { hex: '#a39b8b', strength: 0.35 },
    }),
    shade: byWord({ 'dark deep': 0.5, 'light pale bright': 1.7 }),
    color: byWord({
        ...Object.fromEntries(PAINTS.map((paint) => [paint, hexOf(paint)])),
        gray: hexOf('grey'),
        brown: hexOf('walnut'),
        beige: hexOf('linen'),
        'maroon burgundy': hexOf('wine'),
    }),
    material: byWord({
        'wood wooden timber oak': { pattern: 'grain', paint: 'oak' },
        pine: { pattern: 'grain', paint: 'pine' },
        'walnut mahogany': { pattern: 'grain', paint: 'walnut' },
        'metal metallic steel silver chrome aluminium aluminum': { pattern: 'brushed', paint: 'steel' },
        iron: { pattern: 'brushed', paint: 'iron' },
        'gold golden brass bronze': { pattern: 'brushed', paint: 'brass' },
        copper: { pattern: 'brushed', paint: 'clay' },
        'stone granite': { pattern: 'speckled', paint: 'stone' },
        concrete: { pattern: 'speckled', paint: 'concrete' },
        leather: { pattern: 'speckled', paint: 'leather' },
        marble: { pattern: 'veined', paint: 'white' },
        brick: { pattern: 'bricks', paint: 'brick' },
        'fabric cloth canvas linen': { pattern: 'woven', paint: 'linen' },
        wicker: { pattern: 'woven', paint: 'straw' },
        'plastic painted': { pattern: 'smooth' },
    }),
};

/** The thing that is asked for comes before the first of these: "an octopus with a sword" is no sword. */
export const LINKS = new Set('with without on in for of from made that which covered under beside holding'.split(' '));

export const FILLERS = new Set('a an the one some and very is it make me please'.split(' '));
