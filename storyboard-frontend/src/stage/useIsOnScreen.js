import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Whether the component's screen is the one on top. Dialogs lie outside the navigator, and always are. */
export function useIsOnScreen() {
    const navigation = use(NavigationContext);
    const subscribe = useCallback(
        (onChange) => {
            const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
            return () => stops.forEach((stop) => stop?.());
        },
        [navigation],
    );
    return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
