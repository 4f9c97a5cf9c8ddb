import { StyleSheet } from 'react-native';
import { focalLabel, workedOutSizeOf } from 'storyboard-core/camera/describe.js';
import { shotProblem } from 'storyboard-core/camera/obstruction.js';
import { palette } from '../../styles/theme.js';
import AppText from '../AppText.js';
import { useEditor } from '../editor/EditorContext.js';

const PROBLEMS = {
    inside: 'the camera is inside something',
    outOfFrame: 'the subject is out of frame',
    hidden: 'something hides the subject',
};

/** The size that the frame really has, which may not be the one asked for, its lens, and what spoils it. */
export default function FrameReadout() {
    const { take, shownTake, moveEnd } = useEditor();
    const problem = !moveEnd && PROBLEMS[shotProblem(take)];
    return (
        <AppText variant="caption" color={problem && palette.warning} style={styles.readout}>
            {[workedOutSizeOf(shownTake), focalLabel(shownTake.camera.focalMm), problem].filter(Boolean).join(' · ')}
        </AppText>
    );
}

const styles = StyleSheet.create({
    readout: { flex: 1, textAlign: 'right' },
});
