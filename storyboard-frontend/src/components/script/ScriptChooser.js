import { useState } from 'react';
import { askToConfirm } from '../../utilities/dialogs.js';
import { showingErrors } from '../../utilities/messages.js';
import { pickFiles } from '../../utilities/pickFile.js';
import { useSession } from '../../utilities/projectHooks.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import EmptyState from '../EmptyState.js';
import Notice from '../Notice.js';
import ProgressBar from '../ProgressBar.js';
import ScreenFrame from '../ScreenFrame.js';
import ImportPreview from './ImportPreview.js';
import PasteScript from './PasteScript.js';
import useScriptReading from './useScriptReading.js';

/** Gets a script from a file or pasted text, and shows its preview, or why it was refused. */
export default function ScriptChooser() {
    const { reading, read, reset } = useScriptReading(useSession());
    const { script, refusal, fraction } = reading;
    const [pasted, setPasted] = useState(null);
    const isPasting = pasted !== null;
    if (script) return <ImportPreview script={script} onBack={isPasting ? reset : undefined} />;
    if (fraction !== undefined) {
        return (
            <ScreenFrame title="Import script" scrolls>
                <AppText variant="heading">Reading the script</AppText>
                <ProgressBar label="Reading the script" fraction={fraction} />
                <Button look="plain" label="Cancel" onPress={reset} />
            </ScreenFrame>
        );
    }

    const chooseFile = showingErrors(async () => {
        const [file] = await pickFiles();
        if (file) await read(file);
    });
    const showPasting = (text) => {
        reset();
        setPasted(text);
    };
    const stopPasting = async () => {
        const question = { title: 'Discard the pasted text?', confirmLabel: 'Discard' };
        if (pasted.trim() === '' || (await askToConfirm(question))) showPasting(null);
    };

    return (
        <ScreenFrame title="Import script" onBack={isPasting ? stopPasting : undefined}>
            {isPasting && refusal && <Notice warns message={refusal.message} />}
            {isPasting ? (
                <PasteScript text={pasted} onChange={setPasted} onRead={read} />
            ) : (
                <EmptyState
                    icon={refusal ? 'file-alert-outline' : 'script-text-outline'}
                    title={refusal?.title ?? 'Bring in your screenplay'}
                    message={
                        refusal?.reason ??
                        'Final Draft, Fountain, Fade In, Highland or plain text. You see its scenes and characters before anything changes.'
                    }
                    buttons={[
                        { label: 'Choose file', icon: 'file-document-outline', onPress: chooseFile },
                        {
                            label: 'Paste script text',
                            icon: 'content-paste',
                            look: 'plain',
                            onPress: () => showPasting(''),
                        },
                    ]}
                />
            )}
        </ScreenFrame>
    );
}
