import { z } from 'zod';

export const promptSchema = z
    .string('Describe a prop')
    .trim()
    .min(3, 'Use at least 3 characters')
    .max(300, 'Use at most 300 characters');

export const GENERATIONS_PER_DAY = 20;

export const isUnderWay = (job) => job?.status === 'queued' || job?.status === 'running';

/** The record that puts a finished job's model in a project's library. */
export const generatedAsset = ({ name, triCount, size }, id, sizeBytes) => ({
    id,
    type: 'asset',
    assetType: 'generated',
    source: 'generator',
    mimeType: 'model/gltf-binary',
    name,
    sizeBytes,
    triCount,
    size,
});
