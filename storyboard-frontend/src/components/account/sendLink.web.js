import Refusal from 'storyboard-core/project/Refusal.js';
import { showMessage } from '../../utilities/messages.js';

export async function sendLink({ text, link }) {
    try {
        if (navigator.share) return await navigator.share({ text, url: link });
        await navigator.clipboard.writeText(link);
        showMessage('Link copied');
    } catch (error) {
        if (error.name !== 'AbortError') throw new Refusal('This browser cannot send it. Select the link and copy it.');
    }
}
