import { useEffect, useRef, useState } from 'react';
import { runExport } from '../../utilities/export/runExport.js';
import { showingErrors } from '../../utilities/messages.js';
import { useSession } from '../../utilities/projectHooks.js';
import ProgressDialog from '../ProgressDialog.js';
import PagePicture from './PagePicture.js';

/** Returns `start(choices)`, and the `activity` to render while an export runs. */
export default function useExport() {
    const session = useSession();
    const [progress, setProgress] = useState(null);
    const [capture, setCapture] = useState(null);
    const running = useRef(null);
    useEffect(() => () => running.current?.abort(), []);

    const start = showingErrors(async (choices) => {
        running.current = new AbortController();
        const onProgress = (done, total) => setProgress({ done, total });
        const capturePage = (page, format) =>
            new Promise((onCaptured, onError) => setCapture({ page, format, onCaptured, onError })).finally(() =>
                setCapture(null),
            );
        try {
            return await runExport({ ...choices, session, onProgress, capturePage, signal: running.current.signal });
        } finally {
            setProgress(null);
        }
    });

    const activity = progress && (
        <>
            {capture && <PagePicture {...capture} />}
            <ProgressDialog
                title="Exporting"
                message={`Shot ${progress.done + 1} of ${progress.total}`}
                fraction={progress.done / progress.total}
                onCancel={() => running.current.abort()}
            />
        </>
    );
    return { start, activity };
}
