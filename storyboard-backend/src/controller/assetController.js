import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { Router } from 'express';
import multer from 'multer';
import { contentHash } from 'storyboard-core/project/records/fields.js';
import { z } from 'zod';
import { inMegabytes, problems } from '../service/problems.js';
import { projectIdSchema } from './params.js';

const querySchema = z.object({ projectId: projectIdSchema.optional() });

export function assetRoutes({ settings: { MAX_ASSET_BYTES }, services: { assets }, guards: { signedIn } }) {
    const limits = { fileSize: MAX_ASSET_BYTES, files: 1, fields: 10, fieldSize: 1024 };
    const readForm = promisify(multer({ limits }).single('file'));

    async function uploadOf(request, response) {
        const failure = await readForm(request, response).catch((error) => error);
        if (failure?.code === 'LIMIT_FILE_SIZE') {
            throw problems.tooLarge(`A file may be at most ${inMegabytes(MAX_ASSET_BYTES)}.`);
        }
        if (failure || !request.file) throw problems.invalid('Send one file, in the multipart field “file”.');
        return request.file.buffer;
    }

    return Router()
        .post('/assets', signedIn, async (request, response) => {
            const { projectId } = querySchema.parse(request.query);
            // Refuse before the bytes are taken in.
            await assets.requireUploadRights(request.user, projectId);
            response.json({
                remoteKey: await assets.store(request.user, projectId, await uploadOf(request, response)),
            });
        })
        .get('/assets/:key', signedIn, async ({ user, query, params }, response) => {
            if (!contentHash.safeParse(params.key).success) throw problems.notFound('file');
            const { size, stream } = await assets.open(user, querySchema.parse(query).projectId, params.key);
            response.attachment().type('application/octet-stream').set('Content-Length', String(size));
            // A failure hangs up, and the device tries again.
            pipeline(stream, response, () => {});
        });
}
