import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Dimensions, Image, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import { palette } from '../../styles/theme.js';
import { isGestureActive } from '../gestureActivity.js';
import { reportFault } from '../picture/Monitor.js';
import { useIsOnScreen } from '../useIsOnScreen.js';
import { createPictureCache } from './createPictureCache.js';
import { pictureStore } from './pictureStore';

const PAUSE_MS = 12;
// Seen on white cards and on the charcoal stage alike.
const MID_GREY = '#8E8893';

const pictures = createPictureCache({
    store: pictureStore,
    isBusy: isGestureActive,
    pause: () => new Promise((resolve) => setTimeout(resolve, PAUSE_MS)),
});

function isInWindow(x, y, width, height) {
    const window = Dimensions.get('window');
    return width > 0 && x + width > 0 && y + height > 0 && x < window.width && y < window.height;
}

/**
 * The picture under `pictureKey`, made by `draw()` if it is in no cache. The last picture stays until the next is
 * ready. Where `draw` gives nothing, `emptyIcon` is shown. `isComing` says that a key is on its way.
 */
export default function CachedPicture({ pictureKey, draw, fit = 'cover', emptyIcon, isComing, style }) {
    const [found, setFound] = useState({ uri: pictures.peek(pictureKey) });
    const frame = useRef(null);
    const isOnScreen = useIsOnScreen();
    const currentDraw = useEffectEvent(() => draw);
    useEffect(() => {
        if (!isOnScreen || !pictureKey) return undefined;
        const cancel = pictures.request({
            key: pictureKey,
            draw: currentDraw(),
            whenVisible: (callback) => frame.current?.measureInWindow((...box) => isInWindow(...box) && callback()),
            onReady: (uri) => setFound((before) => (before.uri === uri ? before : { uri })),
            onError: (error) => {
                reportFault(error);
                setFound({ uri: null, icon: 'image-broken-variant' });
            },
        });
        return () => void cancel();
    }, [pictureKey, isOnScreen]);

    const { uri, icon = emptyIcon } = pictureKey || isComing ? found : { uri: null };
    const isWaiting = uri === undefined;
    return (
        <View
            ref={frame}
            collapsable={false}
            style={[styles.frame, style, !uri && (isWaiting ? styles.waiting : styles.empty)]}
        >
            {uri ? <Image source={{ uri }} resizeMode={fit} fadeDuration={0} style={StyleSheet.absoluteFill} /> : null}
            {isWaiting && <Icon name="timer-sand" size={20} color={MID_GREY} />}
            {uri === null && icon ? <Icon name={icon} size={28} color={palette.slate} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    // A touch that began on the waiting sign would be lost when the picture replaced it.
    frame: { pointerEvents: 'none', overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
    waiting: { backgroundColor: `${MID_GREY}2E` },
    empty: { backgroundColor: palette.field },
});
