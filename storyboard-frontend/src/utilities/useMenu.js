import { useActionSheet } from '@expo/react-native-action-sheet';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon.js';
import { fonts, palette } from '../styles/theme.js';
import { showingErrors } from './messages.js';

// The library's own measures.
const TITLE_HEIGHT = 61;
const ROW_HEIGHT = 56;

/** The tallest a menu may be. It ends halfway down a row, which shows that it scrolls. */
const tallestIn = (room) => TITLE_HEIGHT + (Math.floor((room - TITLE_HEIGHT) / ROW_HEIGHT - 0.5) + 0.5) * ROW_HEIGHT;

const iconOf = ({ icon, destructive }) => (
    <Icon name={icon} color={destructive ? palette.deepCrimson : palette.slate} />
);

/** Returns `showMenu(title, items)`. Items are `{ label, icon, onPress, destructive }`; falsy ones are left out. */
export default function useMenu() {
    const { showActionSheetWithOptions } = useActionSheet();
    const { top, bottom } = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const [menu, setMenu] = useState(null);

    const show = useEffectEvent(({ title, items }) => {
        const sheet = {
            title,
            options: [...items.map(({ label }) => label), 'Cancel'],
            icons: items.every(({ icon }) => icon) ? [...items, { icon: 'close' }].map(iconOf) : undefined,
            cancelButtonIndex: items.length,
            destructiveButtonIndex: items.flatMap(({ destructive }, index) => (destructive ? [index] : [])),
            destructiveColor: palette.deepCrimson,
            textStyle: { fontFamily: fonts.regular, color: palette.charcoal },
            titleTextStyle: { fontFamily: fonts.bold, color: palette.slate },
            containerStyle: {
                paddingBottom: bottom,
                maxHeight: tallestIn(height - top - bottom - 12) + bottom,
                width: '100%',
                maxWidth: 520,
                alignSelf: 'center',
                borderTopLeftRadius: 16,
                borderTopRightRadius: 16,
            },
        };
        // On Android the sheet is part of the app's window, and would open behind the keyboard.
        Keyboard.dismiss();
        showActionSheetWithOptions(
            sheet,
            showingErrors((index) => items[index]?.onPress()),
        );
    });
    // After a render, since the library drops a menu that is opened from one it has not yet finished closing.
    useEffect(() => {
        if (menu) show(menu);
    }, [menu]);

    return useCallback((title, offered) => setMenu({ title, items: offered.filter(Boolean) }), []);
}
