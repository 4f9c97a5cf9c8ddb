import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { hasOverlay } from '../components/Overlay';

/** While there is an `onBack`, Android's back button calls it in place of leaving the screen. */
export default function useBackButton(onBack) {
    const isListening = useIsFocused() && Boolean(onBack) && Platform.OS === 'android';
    // The newest listener is asked first, so listening afresh would take the button from an open menu.
    const goBack = useEffectEvent(() => onBack());
    useEffect(() => {
        if (!isListening) return;
        const listening = BackHandler.addEventListener('hardwareBackPress', () => {
            if (hasOverlay()) return false;
            goBack();
            return true;
        });
        return () => listening.remove();
    }, [isListening]);
}
