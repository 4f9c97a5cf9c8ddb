import { showMessage } from './messages.js';

/** Only some browsers have a share sheet, and over plain HTTP none has a clipboard. */
export async function shareLink(text, url) {
    // Closing the sheet rejects.
    if (navigator.share) return navigator.share({ text, url }).catch(() => {});
    const copy = async () => navigator.clipboard.writeText(url);
    showMessage(
        await copy().then(
            () => 'The link is copied',
            () => 'Select the link to copy it',
        ),
    );
}
