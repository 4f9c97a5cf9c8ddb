// Writes the sizes and collision boxes of all props, so that the app can read them without building a mesh.
import { writeFileSync } from 'node:fs';
import { measureRecipe } from 'storyboard-core/catalogue/props/kit/measure.js';
import { RECIPES } from 'storyboard-core/catalogue/props/recipes.js';

const lines = [...RECIPES.values()].map(({ id, recipe }) => `    '${id}': ${JSON.stringify(measureRecipe(recipe))},`);
const text = `// Written by tools/measure-props.js. Lengths are millimetres.
// prettier-ignore
export const MEASURES = {
${lines.join('\n').replaceAll('"', '')}
};
`;
writeFileSync(new URL('../storyboard-core/src/catalogue/props/measures.js', import.meta.url), text);
