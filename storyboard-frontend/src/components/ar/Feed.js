import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { feedLayout } from 'storyboard-core/camera/ar/phoneLens.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { palette, shared } from '../../styles/theme.js';
import { showError } from '../../utilities/messages.js';

const reportNoCamera = () => showError(new Refusal('The camera did not start. Close other apps that use it.'));

/** The camera's picture under `children`, dimmed outside the shot's frame. `onTap` takes a Tracker's spot. */
export default function Feed({ cameraRef, aspect, isUpright, onReady, onTap, children }) {
    const [view, setView] = useState({ width: 0, height: 0 });
    const { frameHeight, ...size } = feedLayout(view, { aspect, isUpright });
    const outside = (size.height - frameHeight) / 2;
    const tap = ({ nativeEvent }) => {
        // A browser's click has offsets, and a screen reader's has no place at all.
        const x = nativeEvent.locationX ?? nativeEvent.offsetX ?? size.width / 2;
        const y = nativeEvent.locationY ?? nativeEvent.offsetY ?? size.height / 2;
        onTap({ x: x / size.width - 0.5, y: (size.height / 2 - y) / size.width });
    };
    return (
        <View style={shared.centred} onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}>
            <View testID="feed" style={size}>
                <CameraView
                    ref={cameraRef}
                    facing="back"
                    style={shared.fill}
                    onCameraReady={onReady}
                    onMountError={reportNoCamera}
                />
                {children}
                <View style={[styles.outside, { top: 0, height: outside }]} />
                <View style={[styles.outside, { bottom: 0, height: outside }]} />
                {onTap && (
                    <Pressable
                        role="button"
                        aria-label="Anchor the set here"
                        style={StyleSheet.absoluteFill}
                        onPress={tap}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    outside: { position: 'absolute', right: 0, left: 0, backgroundColor: palette.veil },
});
