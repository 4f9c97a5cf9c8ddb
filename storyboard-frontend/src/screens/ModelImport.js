import { useRef, useState } from 'react';
import { openModel, storeModel } from 'storyboard-core/models/importSteps.js';
import EmptyState from '../components/EmptyState.js';
import { cancelled, chooseModel } from '../components/models/chooseModel.js';
import ModelFitting from '../components/models/ModelFitting.js';
import ProgressDialog from '../components/ProgressDialog.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { showError, showMessage } from '../utilities/messages.js';
import { pickFiles } from '../utilities/pickFile.js';
import { preparePicture } from '../utilities/pictures.js';
import { useEdit, useSession } from '../utilities/projectHooks.js';

const WHAT_FITS =
    'GLB, glTF or OBJ: alone, together with its side files, or as the zip that a library hands out. Up to 50 MB and 200,000 triangles.';

export default function ModelImport({ navigation }) {
    const session = useSession();
    const edit = useEdit();
    const [model, setModel] = useState(null);
    const [refusal, setRefusal] = useState(null);
    const [fraction, setFraction] = useState(null);
    const isCancelled = useRef(false);

    const stoppable = (work) => async (argument) => {
        isCancelled.current = false;
        const onProgress = (done) => {
            if (isCancelled.current) throw cancelled();
            setFraction(done);
        };
        try {
            await work(onProgress, argument);
        } catch (error) {
            if (error.isCancelled) return;
            if (error.name === 'Refusal' && !model) setRefusal(error.message);
            else showError(error);
        } finally {
            setFraction(null);
        }
    };
    const choose = stoppable(async (onProgress) => {
        const files = await pickFiles({ multiple: true });
        if (!files.length) return;
        setRefusal(null);
        onProgress(0);
        const chooseAmong = (paths) => {
            setFraction(null);
            return chooseModel(paths);
        };
        setModel(await openModel(files, { onProgress, choose: chooseAmong, redraw: preparePicture }));
    });
    const keep = stoppable(async (onProgress, choices) => {
        onProgress(0);
        const asset = await storeModel(model, choices, { onProgress, putAsset: session.putAsset });
        if (!edit(`Add ${asset.name} to the library`, (tx) => tx.put(asset))) return;
        showMessage(`${asset.name} is in the library`);
        navigation.goBack();
    });

    return (
        <ScreenFrame title="Import a model" scrolls={Boolean(model)}>
            {model ? (
                <ModelFitting key={model.previewId} model={model} onKeep={keep} onChooseAgain={choose} />
            ) : (
                <EmptyState
                    icon={refusal ? 'alert-circle-outline' : 'cube-outline'}
                    title={refusal ? 'This model cannot come in' : 'Choose a model'}
                    message={refusal ?? WHAT_FITS}
                    buttons={[{ label: 'Choose files', onPress: choose }]}
                />
            )}
            {fraction !== null && (
                <ProgressDialog title="Importing" fraction={fraction} onCancel={() => (isCancelled.current = true)} />
            )}
        </ScreenFrame>
    );
}
