import { LIMITS } from '../project/limits.js';
import Refusal from '../project/Refusal.js';

const EXPORT_AS_GLB = 'Export it as GLB, for example from Blender, and import that.';

export const tooLarge = () =>
    new Refusal(
        `This model is larger than the limit of ${LIMITS.modelBytes / 1024 / 1024} MB. ` +
            'Choose a lighter version, or export it with smaller textures.',
    );

export function refuseOverTriangles(count) {
    if (count <= LIMITS.modelTriangles) return;
    throw new Refusal(
        `This model has more than the limit of ${LIMITS.modelTriangles.toLocaleString('en-US')} triangles. ` +
            'Choose a low-poly version, or reduce it with Blender’s Decimate modifier.',
    );
}

export const damaged = (detail = 'it is cut short or its contents do not agree') =>
    new Refusal(`This model is damaged: ${detail}. Download or export it again.`);

export const compressed = (method) =>
    new Refusal(
        `This model uses ${method}, which a phone cannot read here. ` +
            'Download the plain glTF version, or export it again without compression.',
    );

export const otherFormat = (format) =>
    new Refusal(`This model is in ${format} format. Only GLB, glTF 2 and OBJ can be read. ${EXPORT_AS_GLB}`);

export const noModel = () =>
    new Refusal('There is no model here. Choose a GLB, glTF or OBJ file, or a zip that holds one.');

export const nothingToSee = () =>
    new Refusal('This model has no surfaces to draw. Points, lines and curves must be turned into a mesh first.');

export const needsFile = (path) =>
    new Refusal(`This model keeps its shape in ${path}, which is missing. Choose both files together, or their zip.`, {
        missing: [path],
    });
