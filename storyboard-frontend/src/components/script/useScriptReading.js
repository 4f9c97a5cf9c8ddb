import { useCallback, useEffect, useRef, useState } from 'react';
import { contentHashInSlices } from 'storyboard-core/project/contentHash.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { projectOf } from 'storyboard-core/project/selectors.js';
import { createPace } from 'storyboard-core/screenplay/pace.js';
import { readScreenplayFile } from 'storyboard-core/screenplay/readScreenplay.js';
import { planRevision } from 'storyboard-core/screenplay/revisionPlan.js';
import { showError } from '../../utilities/messages.js';
import { usePickedScript } from './startScriptImport.js';

async function readScript(file, session, onProgress) {
    const { bytes, screenplay } = await readScreenplayFile(file, { onProgress });
    const parts = session?.store.getState().parts;
    const hasScript = parts && projectOf(parts).scriptAssetId;
    const plan = hasScript ? await session.inBulk(() => planRevision(parts, screenplay, session.withScenes)) : null;
    const pace = createPace(onProgress);
    const hash = await contentHashInSlices(bytes, () => pace.isDue() && pace.pause(1));
    return { file: { name: file.name, bytes, hash }, screenplay, plan };
}

/**
 * Reads picked files, starting with any that startScriptImport left. `reading` is empty, `{ fraction }`,
 * `{ refusal }` or `{ script }`. With a project's `session`, a script comes with the `plan` for revising its own.
 */
export default function useScriptReading(session) {
    const [reading, setReading] = useState(() => (usePickedScript.getState().file ? { fraction: 0 } : {}));
    const latest = useRef(null);

    const read = useCallback(
        async (file) => {
            latest.current = file;
            const show = (state) => latest.current === file && setReading(state);
            const onProgress = (fraction) => {
                if (latest.current !== file) throw new Refusal('Cancelled');
                show({ fraction });
            };
            try {
                show({ fraction: 0 });
                show({ script: await readScript(file, session, onProgress) });
            } catch (error) {
                if (!(error instanceof Refusal)) showError(error);
                show(error instanceof Refusal ? { refusal: error } : {});
            }
        },
        [session],
    );

    useEffect(() => {
        const { file } = usePickedScript.getState();
        usePickedScript.setState({ file: null });
        if (file) read(file);
        return () => {
            latest.current = null;
        };
    }, [read]);

    const reset = () => {
        latest.current = null;
        setReading({});
    };
    return { reading, read, reset };
}
