import { StyleSheet, View } from 'react-native';
import { boardingProgress } from 'storyboard-core/screenplay/sceneSearch.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import AppText from '../AppText.js';
import ProgressBar from '../ProgressBar.js';

export default function BoardingProgress({ scenes, shotCounts }) {
    const { sceneCount, boardedCount, shotCount } = boardingProgress(scenes, shotCounts);
    return (
        <View style={styles.progress}>
            <AppText variant="caption">
                {boardedCount} of {counted(sceneCount, 'scene')} boarded · {counted(shotCount, 'shot')}
            </AppText>
            <ProgressBar label="Scenes boarded" fraction={sceneCount && boardedCount / sceneCount} />
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { flex: 1, gap: 4 },
});
