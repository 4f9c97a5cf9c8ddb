import { useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { shared } from '../styles/theme.js';

// Not a Modal: iOS drops a Modal, picker or share sheet that opens while another Modal is closing, and on both
// phones a Modal would cover the toasts.
const useLayers = create(() => ({}));

export const hasOverlay = () => Object.keys(useLayers.getState()).length > 0;

/** Shows its children over the whole app while it is mounted. They get no context from where it stands. */
export default function Overlay({ label, onDismiss, children }) {
    const id = useId();
    const dismiss = useEffectEvent(() => onDismiss?.());

    useLayoutEffect(() => {
        Keyboard.dismiss();
        return () => useLayers.setState(({ [id]: _closed, ...others }) => others, true);
    }, [id]);
    useLayoutEffect(() => {
        const layer = (
            <View
                key={id}
                aria-label={label}
                aria-modal
                style={StyleSheet.absoluteFill}
                onAccessibilityEscape={onDismiss}
            >
                {children}
            </View>
        );
        useLayers.setState({ [id]: layer });
    });
    useEffect(() => {
        const listening = BackHandler.addEventListener('hardwareBackPress', () => {
            dismiss();
            return true;
        });
        return () => listening.remove();
    }, []);
    return null;
}

/** Wraps the app once, and draws the overlays on top of it. */
export function OverlayHost({ children }) {
    const layers = Object.values(useLayers());
    return (
        <>
            <View collapsable={false} aria-hidden={layers.length > 0} style={shared.fill}>
                {children}
            </View>
            {layers}
        </>
    );
}
