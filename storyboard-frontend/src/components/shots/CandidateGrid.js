import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { focalLabel, moveNameOf, shotSizeOf } from 'storyboard-core/camera/describe.js';
import { aspectRatio } from 'storyboard-core/camera/lens.js';
import { palette, shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';
import FramedShot from './FramedShot.js';

const GAP = 8;
const CAPTION_HEIGHT = 26;
// Few sizes, so that turning the phone finds its pictures already drawn.
const PIXEL_STEP = 480;

/** The picture size of whichever number of columns shows `count` frames largest. */
function largestCell({ width, height }, count, ratio) {
    const widths = Array.from({ length: count }, (_, extra) => {
        const columns = extra + 1;
        const rows = Math.ceil(count / columns);
        return Math.min(
            (width - GAP * (columns + 1)) / columns,
            ((height - GAP) / rows - GAP - CAPTION_HEIGHT) * ratio,
        );
    });
    const cellWidth = Math.max(0, Math.floor(Math.max(...widths)));
    return { width: cellWidth, height: cellWidth / ratio };
}

/** `candidates` are `{ id, name, take }`, shown all at once at one width. */
export default function CandidateGrid({ candidates, onChoose }) {
    const [room, setRoom] = useState(null);
    const tallest = Math.min(...candidates.map(({ take }) => aspectRatio(take.camera.aspect)));
    const cell = room && largestCell(room, candidates.length, tallest);
    const pixels = cell && Math.ceil(Math.min(1440, cell.width * PixelRatio.get()) / PIXEL_STEP) * PIXEL_STEP;
    return (
        <View style={styles.grid} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
            {cell?.width > 0 &&
                candidates.map((candidate) => {
                    const { id, name, take } = candidate;
                    const facts = [shotSizeOf(take), focalLabel(take.camera.focalMm), moveNameOf(take)];
                    return (
                        <Touchable
                            key={id}
                            label={`Open ${name}`}
                            style={{ width: cell.width }}
                            onPress={() => onChoose(candidate)}
                        >
                            <View style={[styles.picture, cell]}>
                                <FramedShot take={take} pixels={pixels} {...cell} />
                            </View>
                            <View style={[shared.row, styles.caption]}>
                                <AppText variant="label" color={palette.mint} maxFontSizeMultiplier={1.3}>
                                    {name}
                                </AppText>
                                <AppText
                                    variant="caption"
                                    color={palette.white}
                                    numberOfLines={1}
                                    maxFontSizeMultiplier={1.3}
                                    style={shared.fill}
                                >
                                    {facts.filter(Boolean).join(' · ')}
                                </AppText>
                            </View>
                        </Touchable>
                    );
                })}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        justifyContent: 'center',
        gap: GAP,
        overflow: 'hidden',
    },
    picture: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.stage },
    caption: { height: CAPTION_HEIGHT },
});
