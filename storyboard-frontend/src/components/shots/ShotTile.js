import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';
import FramedShot from './FramedShot.js';

export const TILE = { width: 104, height: 80 };

const BORDER = 2;
const PICTURE = { width: TILE.width - 2 * BORDER, height: 56 };

const NEWS = { new: 'New', changed: 'Changed' };

/** `news` is 'new' or 'changed' for a shot that someone else has worked on since this person last opened it. */
export default function ShotTile({ shot, news, isCurrent, onPress }) {
    const { number, take, size, sizeCaption, flags } = shot;
    const { durationSec, notes } = take.camera;
    const color = isCurrent ? palette.charcoal : palette.white;
    const text = { color, numberOfLines: 1, maxFontSizeMultiplier: 1.1 };
    return (
        <Touchable
            label={[`Shot ${number}`, size, `${durationSec} s`, ...flags.map(({ label }) => label), NEWS[news]]
                .filter(Boolean)
                .join(', ')}
            aria-current={isCurrent}
            accessibilityState={{ selected: isCurrent }}
            style={[styles.tile, isCurrent && styles.current]}
            onPress={onPress}
        >
            <View style={styles.picture}>
                <FramedShot take={take} {...PICTURE} />
            </View>
            {Boolean(news) && (
                <AppText variant="label" {...text} color={palette.white} style={[styles.small, styles.news]}>
                    {NEWS[news]}
                </AppText>
            )}
            <View style={styles.flags}>
                {flags.map(({ icon }) => (
                    <Icon key={icon} name={icon} size={14} color={palette.warning} style={styles.flag} />
                ))}
            </View>
            <View style={styles.caption}>
                <AppText variant="label" {...text}>
                    {number}
                </AppText>
                <AppText {...text} style={[shared.fill, styles.small]}>
                    {sizeCaption}
                </AppText>
                {Boolean(notes) && <Icon name="note-text-outline" size={12} color={color} />}
                <AppText {...text} style={styles.small}>
                    {durationSec}s
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: { ...TILE, padding: BORDER, borderRadius: 6, backgroundColor: palette.stage },
    current: { backgroundColor: palette.mint },
    picture: {
        ...PICTURE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 4,
        overflow: 'hidden',
        backgroundColor: palette.stage,
        pointerEvents: 'none',
    },
    news: {
        position: 'absolute',
        top: 4,
        left: 4,
        paddingHorizontal: 4,
        borderRadius: 4,
        overflow: 'hidden',
        backgroundColor: palette.crimson,
    },
    flags: { position: 'absolute', top: 4, right: 4, flexDirection: 'row', gap: 2 },
    flag: { padding: 2, borderRadius: 4, overflow: 'hidden', backgroundColor: palette.warningWash },
    caption: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 3 },
    small: { fontSize: 11 },
});
