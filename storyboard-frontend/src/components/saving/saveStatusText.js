const PLACES = { local: 'on this device', cloud: 'to the cloud', filehost: 'to the file host' };

const ON_DEVICE = 'Your work is saved on this device.';
const ON_SERVER = 'Your work is safe on this device and the server, and is copied there when it can be.';
const IN_MEMORY = 'Your latest changes are kept while the app stays open.';

// `short` fits a top bar. A reason with `long` also gets a notice. `isRisk` means that work could be lost.
const REASONS = {
    diskFull: {
        isRisk: true,
        short: 'Not saved: device is full',
        long: () => `This device is full. ${IN_MEMORY} Free some space to save them.`,
    },
    writeFailed: { isRisk: true, short: 'Not saved', long: ({ detail }) => `Saving failed: ${detail} ${IN_MEMORY}` },
    unreadable: { isRisk: true, short: 'Cannot be opened', long: ({ detail }) => detail },
    signedOut: { short: 'On this device · sign in to sync' },
    otherAccount: {
        short: 'On this device · not syncing',
        long: ({ email }) =>
            `This project syncs with ${email ?? 'another account'}, on the server it came from. ${ON_DEVICE}`,
    },
    offline: { short: 'Offline · saved on this device', unsent: 'Offline · changes waiting' },
    busy: { short: 'Server busy · saved on this device', unsent: 'Server busy · changes waiting' },
    refused: { short: 'On this device · not syncing', long: ({ detail }) => `Syncing failed: ${detail} ${ON_DEVICE}` },
    hostDown: { short: 'File host is not answering', long: () => `The file host is not answering. ${ON_SERVER}` },
    hostFull: { short: 'File host is full', long: () => `The file host is full. ${ON_SERVER}` },
    hostRefused: {
        needsLink: true,
        short: 'File host refused',
        long: () => `The file host refused its password or folder. ${ON_SERVER}`,
    },
    hostUnlinked: {
        needsLink: true,
        short: 'No file host linked',
        long: () => `No file host is linked yet. ${ON_SERVER}`,
    },
};

export function saveStatusText({ state, storage, reason, hasUnsent }) {
    if (reason) return (hasUnsent && REASONS[reason].unsent) || REASONS[reason].short;
    if (state === 'saving') return 'Saving…';
    return state === 'syncing' ? 'Syncing…' : `Saved ${PLACES[storage]}`;
}

/** What went wrong, if anything did: `{ message, isRisk, needsLink }`. */
export function saveProblemOf(status) {
    const { long, isRisk, needsLink } = REASONS[status.reason] ?? {};
    return { message: long?.(status), isRisk, needsLink };
}
