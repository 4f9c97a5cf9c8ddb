import { useEffect, useRef, useState } from 'react';
import { refusingWhenFull } from '../../storage/saveStatus.js';
import { tell } from '../../utilities/dialogs.js';
import { runExport } from '../../utilities/export/runExport.js';
import { useSession } from '../../utilities/projectHooks.js';
import ProgressDialog from '../ProgressDialog.js';
import PagePicture from './PagePicture.js';

// A dialog, since whoever started a long export may not be watching when it fails.
function explainFailure(error) {
    const isExpected = error.name === 'Refusal';
    if (!isExpected) console.error(error);
    const message = isExpected ? error.message : `Try again, or export one scene at a time.\n\n${error.message}`;
    tell({ title: 'The export did not finish', message });
}

/** Returns `start(choices)`, and the `activity` to render while an export runs. */
export default function useExport() {
    const session = useSession();
    const [progress, setProgress] = useState(null);
    const [capture, setCapture] = useState(null);
    const running = useRef(null);
    useEffect(() => () => running.current?.abort(), []);

    async function start(choices) {
        if (running.current) return;
        running.current = new AbortController();
        const { signal } = running.current;
        const onProgress = (done, total) =>
            setProgress({ message: `Shot ${done + 1} of ${total}`, fraction: done / total });
        let pageCount = 0;
        const capturePage = (page, format) =>
            new Promise((onCaptured, onError) => setCapture({ id: ++pageCount, page, format, onCaptured, onError }));
        setProgress({ message: 'Getting ready', fraction: 0 });
        try {
            await refusingWhenFull(() => runExport({ ...choices, session, onProgress, capturePage, signal }));
        } catch (error) {
            explainFailure(error);
        }
        running.current = null;
        setProgress(null);
        setCapture(null);
    }

    const activity = progress && (
        <>
            {capture && <PagePicture key={capture.id} {...capture} />}
            <ProgressDialog title="Exporting" {...progress} onCancel={() => running.current?.abort()} />
        </>
    );
    return { start, activity };
}
