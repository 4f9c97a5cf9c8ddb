import { isDiskFull } from '../saveStatus.js';

const HOST_REASONS = { down: 'hostDown', full: 'hostFull', refused: 'hostRefused', unlinked: 'hostUnlinked' };

export const waiting = (reason, detail) => ({ state: 'waiting', reason, detail });

export function statusAfterSync(mirror) {
    if (mirror?.state === 'failed') return waiting(HOST_REASONS[mirror.reason] ?? 'hostDown');
    return { state: mirror?.state === 'pending' ? 'syncing' : 'synced' };
}

export function statusAfterFailure(error) {
    if (!error.isFromServer) return waiting('refused', isDiskFull(error) ? 'This device is full.' : error.message);
    if (!error.status) return waiting('offline');
    if (error.status === 401) return waiting('signedOut');
    return error.status === 429 || error.status >= 500 ? waiting('busy') : waiting('refused', error.message);
}
