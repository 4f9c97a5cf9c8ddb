import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { hasOverlay } from '../Overlay';

/** While there is an `onBack`, Android's back button calls it in place of leaving the screen. */
export default function useBackButton(onBack) {
    useFocusEffect(
        useCallback(() => {
            if (!onBack || Platform.OS !== 'android') return;
            const listening = BackHandler.addEventListener('hardwareBackPress', () => {
                if (hasOverlay()) return false;
                onBack();
                return true;
            });
            return () => listening.remove();
        }, [onBack]),
    );
}
