import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { draftScenes, scenesToDraft } from 'storyboard-core/camera/coverage/draftScenes.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { palette, shared } from '../../styles/theme.js';
import { showMessage, showingBusy, showingErrors } from '../../utilities/messages.js';
import { passPaywall, planAllows, useHasPlan } from '../../utilities/plan.js';
import { useCanEdit, useEdit, useSession, useSessionState } from '../../utilities/projectHooks.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ProgressDialog from '../ProgressDialog.js';

const EDIT_LABEL = 'Draft coverage';

const emptySceneIds = ({ parts, shotCounts }) => scenesToDraft(parts, shotCounts).map(({ id }) => id);

/** As many of the scenes, in order, as the plan lets this person edit. */
function withinPlan(sceneIds, session) {
    const allows = (ids) => planAllows({ action: 'editScenes', sceneIds: ids }, session);
    return allows(sceneIds)
        ? sceneIds
        : sceneIds.reduce((kept, id) => (allows([...kept, id]) ? [...kept, id] : kept), []);
}

/** Offers to draft every scene of the script that has no shots yet. */
export default function DraftOffer() {
    const session = useSession();
    const edit = useEdit();
    const canEdit = useCanEdit();
    const hasScript = useSessionState(({ parts }) => Boolean(parts.index.project.scriptAssetId));
    const emptyCount = useSessionState((state) => emptySceneIds(state).length);
    const hasPlan = useHasPlan();
    const [fraction, setFraction] = useState(null);
    const running = useRef(null);

    const draftAll = showingErrors(async () => {
        const wanted = emptySceneIds(session.store.getState());
        const sceneIds = withinPlan(wanted, session);
        if (!sceneIds.length) return passPaywall({ action: 'editScenes', sceneIds: wanted }, session, draftAll);
        running.current = new AbortController();
        setFraction(0);
        const job = {
            withScenes: (ids, work) => session.withScenes(ids, work),
            edit: (recipe, options) => edit(EDIT_LABEL, recipe, options),
            onProgress: (done) => setFraction(Math.floor(done * 100) / 100),
            signal: running.current.signal,
        };
        const made = await session.inBulk(() => draftScenes(sceneIds, job)).finally(() => setFraction(null));
        if (!made.scenes && running.current.signal.aborted) return;
        if (!made.scenes) return showMessage('Nothing was drafted. Scenes that are being set up are left alone.');
        // The message can outlast the next edit, which it must not undo.
        const undoDraft = () =>
            session.store.getState().undoLabel === EDIT_LABEL && showingBusy('Undoing…', session.undo());
        const undo = { label: 'Undo', onPress: showingErrors(undoDraft) };
        showMessage(`Drafted ${counted(made.shots, 'shot')} in ${counted(made.scenes, 'scene')}`, undo);
    });

    if (fraction !== null) {
        return (
            <ProgressDialog
                title="Drafting coverage"
                message="Building sets, blocking actors and framing shots."
                fraction={fraction}
                onCancel={() => running.current.abort()}
            />
        );
    }
    if (!canEdit || !hasScript || !emptyCount) return null;
    const allowed = hasPlan ? emptyCount : withinPlan(emptySceneIds(session.store.getState()), session).length;
    const isPartly = allowed > 0 && allowed < emptyCount;
    return (
        <View style={[shared.row, styles.offer]}>
            <AppText style={[shared.fill, styles.text]}>
                Get a first board for {isPartly && `${allowed} of `}
                {counted(emptyCount, 'empty scene')}
                {isPartly ? ' free.' : ', then make it yours.'}
            </AppText>
            <Button icon="auto-fix" label="Draft coverage" onPress={draftAll} />
        </View>
    );
}

const styles = StyleSheet.create({
    offer: { padding: 10, borderRadius: 10, backgroundColor: palette.blush },
    text: { fontSize: 14 },
});
