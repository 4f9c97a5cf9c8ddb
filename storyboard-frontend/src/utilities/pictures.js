import { LIMITS } from 'storyboard-core/project/limits.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { redrawPicture } from './redrawPicture';

const JPEG_QUALITY = 0.88;

/**
 * A `{ uri }` or `{ bytes }` as the stage can load it: upright, at most `longestSide` pixels, and drawn afresh, so with
 * no location data.
 */
export async function preparePicture(source, { keepsAlpha = false, longestSide = LIMITS.photoPixels } = {}) {
    const sizeFor = ({ width, height }) => {
        const scale = Math.min(1, longestSide / Math.max(width, height));
        return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
    };
    const picture = await redrawPicture(source, { keepsAlpha, quality: JPEG_QUALITY, sizeFor }).catch((cause) => {
        throw new Refusal('This picture cannot be read here. Save it as JPEG or PNG, and choose that.', { cause });
    });
    return { ...picture, mimeType: keepsAlpha ? 'image/png' : 'image/jpeg' };
}

/** Prepares and stores a picture, and resolves to its asset record, for an edit to put. */
export async function storePicture(session, uri, { name, keepsAlpha }) {
    const { bytes, ...picture } = await preparePicture({ uri }, { keepsAlpha });
    const id = await session.putAsset(bytes);
    return {
        id,
        type: 'asset',
        assetType: 'image',
        source: 'device',
        name: name.slice(0, 200),
        sizeBytes: bytes.length,
        ...picture,
    };
}
