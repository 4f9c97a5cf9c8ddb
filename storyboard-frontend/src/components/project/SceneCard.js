import { StyleSheet, View } from 'react-native';
import { shotsOf } from 'storyboard-core/project/selectors.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import ScenePicture from '../../stage/ScenePicture.js';
import { palette, shared } from '../../styles/theme.js';
import { useProject, useSessionState } from '../../utilities/projectHooks.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

/** `control` goes at the card's end: its menu button, or a handle. */
export default function SceneCard({ scene, shotCount, height, pictureHeight, control, onOpen }) {
    const { id, displayNumber, omitted, speakers } = scene;
    const heading = scene.heading || 'Untitled scene';
    const freshCount = useSessionState(({ shotMarks }) => Object.keys(shotMarks[id] ?? {}).length);
    // The card's picture keeps a scene with shots loaded.
    const flaggedCount = useProject(
        (parts) => (parts[id] ? shotsOf(parts, id) : []).filter((shot) => shot.linesChanged).length,
    );
    const status = [
        omitted && 'Omitted',
        shotCount ? counted(shotCount, 'shot') : 'No shots',
        flaggedCount > 0 && `${flaggedCount} to check`,
        freshCount > 0 && `${freshCount} new or changed`,
    ].filter(Boolean);
    return (
        <View style={[shared.card, styles.card, { height }]}>
            <Touchable
                label={`Scene ${displayNumber}: ${heading}, ${status.join(', ')}`}
                style={[styles.body, !control && styles.alone]}
                onPress={() => onOpen(scene)}
            >
                <ScenePicture
                    sceneId={id}
                    style={[styles.picture, { height: pictureHeight }, omitted && shared.disabled]}
                />
                <View style={shared.fill}>
                    <AppText variant="label" numberOfLines={2} style={[styles.heading, omitted && styles.omitted]}>
                        <AppText variant="label" color={palette.deepCrimson} style={styles.heading}>
                            {displayNumber}
                        </AppText>
                        {`  ${heading}`}
                    </AppText>
                    <AppText
                        variant="caption"
                        color={freshCount + flaggedCount > 0 && palette.deepCrimson}
                        numberOfLines={1}
                    >
                        {[...status, speakers.join(', ')].filter(Boolean).join(' · ')}
                    </AppText>
                </View>
            </Touchable>
            {control}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    body: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 8 },
    // Without a control, nothing keeps the text off the card's edge.
    alone: { paddingRight: 10 },
    picture: { aspectRatio: 1.7, borderRadius: 6, overflow: 'hidden' },
    heading: { fontSize: 15, lineHeight: 20 },
    omitted: { textDecorationLine: 'line-through', color: palette.slate },
});
