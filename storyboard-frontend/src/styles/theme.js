import { StyleSheet } from 'react-native';

export const palette = {
    crimson: '#E41366',
    // For crimson text and tints: the bar's crimson is too light on grey.
    deepCrimson: '#B80F52',
    blush: '#FDE8F0',
    mint: '#94FEEC',
    charcoal: '#342E37',
    stage: '#221E24',
    slate: '#655E69',
    white: '#FFFFFF',
    field: '#F5F5F5',
    line: '#DDDDDD',
    warning: '#8A5300',
    warningWash: '#FFF3D6',
    veil: 'rgba(0, 0, 0, 0.5)',
    overlay: 'rgba(34, 30, 36, 0.78)',
};

export const fonts = { regular: 'DMSans_400Regular', bold: 'DMSans_700Bold' };

export const TOUCH_SIZE = 44;

export const shared = StyleSheet.create({
    fill: { flex: 1 },
    centred: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
    stack: { gap: 12 },
    // A column that stays readable on a tablet.
    page: { width: '100%', maxWidth: 760, alignSelf: 'center', padding: 12, gap: 10 },
    card: { backgroundColor: palette.white, borderColor: palette.line, borderWidth: 1, borderRadius: 10 },
    input: {
        minHeight: TOUCH_SIZE,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: 5,
        backgroundColor: palette.field,
        color: palette.charcoal,
        fontFamily: fonts.regular,
        fontSize: 16,
    },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
