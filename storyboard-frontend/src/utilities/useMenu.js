import { useActionSheet } from '@expo/react-native-action-sheet';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts, palette } from '../styles/theme.js';
import { showingErrors } from './messages.js';

/** Returns `showMenu(title, items)`. Items are `{ label, onPress, destructive }`; falsy ones are left out. */
export default function useMenu() {
    const { showActionSheetWithOptions } = useActionSheet();
    const { bottom } = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const [menu, setMenu] = useState(null);

    const show = useEffectEvent(({ title, items }) => {
        const sheet = {
            title,
            options: [...items.map(({ label }) => label), 'Cancel'],
            cancelButtonIndex: items.length,
            destructiveButtonIndex: items.flatMap(({ destructive }, index) => (destructive ? [index] : [])),
            destructiveColor: palette.deepCrimson,
            textStyle: { fontFamily: fonts.regular, color: palette.charcoal },
            titleTextStyle: { fontFamily: fonts.bold, color: palette.slate },
            // A long menu scrolls, and a wide screen does not stretch it.
            containerStyle: {
                paddingBottom: bottom,
                maxHeight: height * 0.88,
                width: '100%',
                maxWidth: 520,
                alignSelf: 'center',
            },
        };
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
