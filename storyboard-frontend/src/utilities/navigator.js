import { createNavigationContainerRef } from '@react-navigation/native';

export const navigatorRef = createNavigationContainerRef();

/** For code outside React. */
export function openScreen(name, params) {
    if (navigatorRef.isReady()) navigatorRef.navigate(name, params);
}
