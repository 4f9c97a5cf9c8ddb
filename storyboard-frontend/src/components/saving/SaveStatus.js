import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSession, useSessionState } from '../../utilities/projectHooks.js';
import Notice from '../Notice.js';
import { saveProblemOf, saveStatusText } from './saveStatusText.js';

/** Where the open project's work is, in a few words for a top bar. */
export const useSaveStatusText = () => useSessionState(({ saveStatus }) => saveStatusText(saveStatus));

/**
 * Says why saving or syncing failed, or what was recovered. Otherwise it draws nothing.
 * With `onlyRisks`, a problem that endangers no work is left to the top bar.
 */
export default function SaveStatus({ onlyRisks }) {
    const session = useSession();
    const navigation = useNavigation();
    const isOwner = useSessionState(({ role }) => role === 'owner');
    const problem = useSessionState(useShallow(({ saveStatus }) => saveProblemOf(saveStatus)));
    const notice = useSessionState((state) => state.notice);
    if (problem.message && (problem.isRisk || !onlyRisks)) {
        const link = problem.needsLink && isOwner && { label: 'Link', onPress: () => navigation.navigate('FileHost') };
        return <Notice warns message={problem.message} action={link} style={styles.notice} />;
    }
    if (!notice) return null;
    return (
        <Notice warns message={notice} action={{ label: 'OK', onPress: session.dismissNotice }} style={styles.notice} />
    );
}

const styles = StyleSheet.create({
    notice: { borderRadius: 0 },
});
