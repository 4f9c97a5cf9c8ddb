import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { changeScene } from 'storyboard-core/project/sceneEdits.js';
import ShotPicture from '../../stage/ShotPicture.js';
import { palette, shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import SliderField from '../SliderField.js';
import Touchable from '../Touchable.js';
import { useEditor } from './EditorContext.js';
import PanelScroll from './PanelScroll.js';

const LOOKS = [
    { styleId: null, label: 'None' },
    { styleId: 'sketch', label: 'Sketch' },
    { styleId: 'noir', label: 'Noir' },
    { styleId: 'warmFilm', label: 'Warm film' },
    { styleId: 'coolNight', label: 'Cool night' },
];

export default function StylePanel() {
    const { take, sceneId, stage, editScene } = useEditor();
    const { styleId: chosen, styleIntensity } = take.scene;
    const change = (changes) => editScene('Change the style', (tx) => changeScene(tx, sceneId, changes));
    return (
        <PanelScroll>
            <View role="radiogroup" aria-label="Look" style={shared.wrap}>
                {LOOKS.map(({ styleId, label }) => (
                    <Touchable
                        key={label}
                        role="radio"
                        aria-checked={styleId === chosen}
                        label={label}
                        style={[styles.look, styleId === chosen && styles.chosen]}
                        onPress={() => change({ styleId })}
                    >
                        <ShotPicture
                            take={{ ...take, scene: { ...take.scene, styleId, styleIntensity: 100 } }}
                            fit="cover"
                            style={shared.fill}
                        />
                        <LinearGradient colors={['transparent', palette.stage]} style={styles.shade}>
                            <AppText variant="label" color={palette.white}>
                                {label}
                            </AppText>
                        </LinearGradient>
                    </Touchable>
                ))}
            </View>
            {chosen && (
                <SliderField
                    label="Intensity"
                    value={styleIntensity}
                    min={0}
                    max={100}
                    step={1}
                    onPreview={(value) => stage?.preview({ scene: { styleIntensity: value } })}
                    onChange={(value) => change({ styleIntensity: Math.round(value) })}
                />
            )}
        </PanelScroll>
    );
}

const styles = StyleSheet.create({
    look: {
        width: '31%',
        height: 70,
        overflow: 'hidden',
        borderRadius: 10,
        borderWidth: 3,
        borderColor: palette.white,
    },
    chosen: { borderColor: palette.crimson },
    shade: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        left: 0,
        paddingTop: 12,
        paddingHorizontal: 6,
        paddingBottom: 2,
    },
});
