import { StyleSheet } from 'react-native';
import { useSession, useSessionState } from '../../utilities/projectHooks.js';
import Notice from '../Notice.js';
import { saveProblemText, saveStatusText } from './saveStatusText.js';

/** Where the open project's work is, in a few words for a top bar. */
export const useSaveStatusText = () => useSessionState(({ saveStatus }) => saveStatusText(saveStatus));

/** Says why saving or syncing failed, or what was recovered. Otherwise it draws nothing. */
export default function SaveStatus({ style }) {
    const session = useSession();
    const problem = useSessionState(({ saveStatus }) => saveProblemText(saveStatus));
    const notice = useSessionState((state) => state.notice);
    if (problem) return <Notice warns message={problem} style={[styles.notice, style]} />;
    if (!notice) return null;
    return (
        <Notice
            warns
            message={notice}
            action={{ label: 'OK', onPress: session.dismissNotice }}
            style={[styles.notice, style]}
        />
    );
}

const styles = StyleSheet.create({
    notice: { borderRadius: 0 },
});
