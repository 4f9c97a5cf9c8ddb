import { fitModel, likelyFit } from 'storyboard-core/models/fit.js';
import { fileOfBytes, readModel } from 'storyboard-core/models/readModel.js';
import { writeGlb } from 'storyboard-core/models/writeGlb.js';
import { LIMITS } from 'storyboard-core/project/limits.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { inMegabytes } from '../problems.js';

const NAME_LENGTH = 60;

async function download({ GENERATOR_URL, GENERATOR_TOKEN }, prompt, signal) {
    const response = await fetch(GENERATOR_URL, {
        method: 'POST',
        headers: {
            'Content-Type': 'application/json',
            Accept: 'model/gltf-binary',
            ...(GENERATOR_TOKEN && { Authorization: `Bearer ${GENERATOR_TOKEN}` }),
        },
        body: JSON.stringify({ prompt }),
        redirect: 'manual',
        signal,
    });
    if (response.status !== 200) {
        await response.body?.cancel();
        throw new Refusal(`The model server could not make this (status ${response.status}).`);
    }
    const chunks = [];
    let length = 0;
    for await (const chunk of response.body) {
        length += chunk.length;
        if (length > LIMITS.modelBytes) {
            throw new Refusal(`The model server sent more than ${inMegabytes(LIMITS.modelBytes)}.`);
        }
        chunks.push(chunk);
    }
    return new Uint8Array(Buffer.concat(chunks));
}

/** The operator's own model server. What it sends is read as an imported file is, and written afresh. */
export const remoteGenerator = (settings) => ({
    kind: 'remote',

    async make(prompt, stopped) {
        const late = AbortSignal.timeout(settings.GENERATOR_TIMEOUT_MS);
        const bytes = await download(settings, prompt, AbortSignal.any([stopped, late])).catch((error) => {
            if (error instanceof Refusal) throw error;
            throw new Refusal(late.aborted ? 'The model server took too long.' : 'The model server is not answering.');
        });
        const read = await readModel([fileOfBytes('prop.glb', bytes)]).catch((error) => {
            throw error instanceof Refusal
                ? new Refusal(`The model server’s file was refused. ${error.message}`)
                : error;
        });
        const model = await fitModel(read, likelyFit(read.size));
        const name = [...prompt].slice(0, NAME_LENGTH).join('');
        return { bytes: await writeGlb(model), name, triCount: model.triangles, size: model.size, ignored: [] };
    },
});
