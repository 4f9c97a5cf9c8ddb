import { fromBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { captureRef } from 'react-native-view-shot';
import { INK, LINE_SPACING, textThatFits } from 'storyboard-core/board/page.js';
import { fonts, palette } from '../../styles/theme.js';
import PageFrame from './PageFrame';

// A page of one shot then holds its frame at the full 1,920 px.
const PIXELS_PER_POINT = 3;
// A browser's capture clips text and draws no ellipsis.
const textOf = Platform.OS === 'web' ? textThatFits : ({ text }) => text;

function PageItem({ item, scale, onLoad, onError }) {
    const [left, top, width, height] = [item.x, item.y, item.width, item.height].map((points) => points * scale);
    const box = { position: 'absolute', left, top, width, height };
    if (item.kind === 'rule') return <View style={[box, { backgroundColor: item.color }]} />;
    if (item.kind === 'picture') {
        return (
            <View style={box}>
                <PageFrame bytes={item.bytes} width={width} height={height} onLoad={onLoad} onError={onError} />
                <View style={[StyleSheet.absoluteFill, styles.frame]} />
            </View>
        );
    }
    if (item.kind === 'drawing') {
        return (
            <View style={box}>
                <SvgXml xml={item.svg} width={width} height={height} />
            </View>
        );
    }
    const lettering = {
        fontFamily: item.bold ? fonts.bold : fonts.regular,
        fontStyle: item.italic ? 'italic' : 'normal',
        fontSize: item.size * scale,
        lineHeight: item.size * scale * LINE_SPACING,
        textAlign: item.align ?? 'left',
        color: item.color,
    };
    return (
        <Text allowFontScaling={false} numberOfLines={item.lines} style={[box, lettering, styles.text]}>
            {textOf(item)}
        </Text>
    );
}

/** Lays a board's page out off screen, and captures it once its pictures have loaded. */
export default function PagePicture({ page, format, onCaptured, onError }) {
    const sheet = useRef(null);
    // By place, since an Image may report its load more than once.
    const [loaded, setLoaded] = useState([]);
    const waiting = page.items.filter(({ kind }) => kind === 'picture').length - loaded.length;
    useEffect(() => {
        if (waiting) return;
        const options = {
            format: format === 'png' ? 'png' : 'jpg',
            quality: 0.92,
            result: 'base64',
            useRenderInContext: true,
        };
        captureRef(sheet, options)
            .then((base64) => onCaptured(fromBase64(base64.replace(/\s/g, ''))))
            .catch(onError);
    }, [waiting, format, onCaptured, onError]);

    const scale = PIXELS_PER_POINT / PixelRatio.get();
    const markLoaded = (index) => setLoaded((places) => (places.includes(index) ? places : [...places, index]));
    const failed = () => onError(new Error('A frame could not be laid on the page.'));
    return (
        <View aria-hidden style={styles.offScreen}>
            <View
                ref={sheet}
                collapsable={false}
                style={[styles.sheet, { width: page.width * scale, height: page.height * scale }]}
            >
                {page.items.map((item, index) => (
                    <PageItem key={index} item={item} scale={scale} onLoad={() => markLoaded(index)} onError={failed} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    offScreen: { position: 'absolute', top: 0, left: -10000, pointerEvents: 'none' },
    sheet: { backgroundColor: palette.white },
    frame: { borderWidth: StyleSheet.hairlineWidth, borderColor: INK.strong },
    text: { includeFontPadding: false },
});
