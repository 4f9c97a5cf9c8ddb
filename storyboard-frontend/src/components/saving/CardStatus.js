import { counted } from 'storyboard-core/screenplay/words.js';
import { palette } from '../../styles/theme.js';
import AppText from '../AppText.js';
import { saveStatusText } from './saveStatusText.js';

/** The lines of a project's card that say what is unsaved, unsent or unseen. Nothing, if all is well. */
export default function CardStatus({ project: { saveStatus, freshShotCount } }) {
    const isSettled = saveStatus.state === 'saved' || saveStatus.state === 'synced';
    return (
        <>
            {!isSettled && (
                <AppText variant="caption" color={saveStatus.reason && palette.warning}>
                    {saveStatusText(saveStatus)}
                </AppText>
            )}
            {freshShotCount > 0 && (
                <AppText variant="label" color={palette.deepCrimson}>
                    {counted(freshShotCount, 'new or changed shot')}
                </AppText>
            )}
        </>
    );
}
