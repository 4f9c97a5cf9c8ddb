/** A browser guards only its camera, and not every browser will say so. */
export async function mayTakePhotoFrom(source) {
    const status = source === 'camera' && (await navigator.permissions.query({ name: 'camera' }).catch(() => null));
    return status?.state !== 'denied';
}
