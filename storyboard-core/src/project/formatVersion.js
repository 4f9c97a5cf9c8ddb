import { FORMAT_VERSION } from './records.js';
import Refusal from './Refusal.js';

export function refuseNewerFormat(format, details) {
    if (format <= FORMAT_VERSION) return;
    throw new Refusal(
        'This project was saved by a newer version of 3D Storyboard. Update the app to open it.',
        details,
    );
}
