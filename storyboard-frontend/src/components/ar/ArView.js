import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { anchorPointOf, takeOverFeed } from 'storyboard-core/camera/ar/locationShot.js';
import { lensOfFeed } from 'storyboard-core/camera/ar/phoneLens.js';
import { focalLabel } from 'storyboard-core/camera/describe.js';
import { SENSORS } from 'storyboard-core/camera/lens.js';
import { useIsOnScreen } from '../../stage/useIsOnScreen.js';
import Viewport from '../../stage/Viewport.js';
import { showingErrors } from '../../utilities/messages.js';
import ActionBar from '../ActionBar.js';
import StageNote from '../editor/viewport/StageNote.js';
import ScreenFrame from '../ScreenFrame.js';
import { useArSettings } from './arSettings.js';
import Feed from './Feed.js';
import NudgeBar from './NudgeBar.js';
import useTracker from './useTracker.js';

const WALKS = [
    { direction: 1, icon: 'walk', label: 'Steps: forward' },
    { direction: -1, icon: 'arrow-u-down-left', label: 'Steps: back' },
    { direction: 0, icon: 'human-male', label: 'Steps: off' },
];

/** The set over the camera's feed. `onCapture(cameraView, cameraFields)` stores a shot. */
export default function ArView({ take, onCapture, onBack }) {
    const { heldHeight, phoneLensMm } = useArSettings();
    const { width, height } = useWindowDimensions();
    const isOnScreen = useIsOnScreen();
    const cameraRef = useRef(null);
    const [stage, setStage] = useState(null);
    const [isAnchored, setIsAnchored] = useState(false);
    const [canCapture, setCanCapture] = useState(false);
    const [walk, setWalk] = useState(0);
    const isUpright = height >= width;
    const lens = lensOfFeed({ sensor: take.camera.sensor, phoneLensMm, isUpright });

    const show = (tracker) => isAnchored && stage?.preview({ camera: tracker.placement(heldHeight) });
    const tracker = useTracker(isOnScreen, show);
    // Each render hands the stage a new take, which clears its preview.
    useEffect(() => void show(tracker));

    const anchor = showingErrors((spot) => {
        tracker.anchor(spot, { lens, heldHeight, centre: anchorPointOf(take), pan: take.camera.camRotation[1] });
        setIsAnchored(true);
    });
    const nudge = (change) => {
        tracker.nudge(change);
        show(tracker);
    };
    const changeWalk = () => {
        const next = (walk + 1) % WALKS.length;
        tracker.setDirection(WALKS[next].direction);
        setWalk(next);
    };
    const capture = async () => {
        setCanCapture(false);
        await showingErrors(onCapture)(cameraRef.current, { ...lens, ...tracker.placement(heldHeight) });
        setCanCapture(true);
    };
    const actions = [
        { icon: 'target', label: 'Re-anchor', disabled: !isAnchored, onPress: () => setIsAnchored(false) },
        { icon: 'camera', label: 'Capture shot', disabled: !isAnchored || !canCapture, onPress: capture },
        { icon: WALKS[walk].icon, label: WALKS[walk].label, onPress: changeWalk },
    ];

    return (
        <ScreenFrame
            dark
            title="AR"
            subtitle={`${focalLabel(lens.focalMm)} on ${SENSORS[lens.sensor].label}`}
            footer={<ActionBar actions={actions} />}
            onBack={onBack}
        >
            <Feed
                cameraRef={cameraRef}
                aspect={take.camera.aspect}
                isUpright={isUpright}
                onReady={() => setCanCapture(true)}
                onTap={isAnchored ? null : anchor}
            >
                <Viewport
                    transparent
                    take={takeOverFeed(take, lens)}
                    style={[StyleSheet.absoluteFill, !isAnchored && styles.unseen]}
                    onStage={setStage}
                />
            </Feed>
            <View style={[styles.controls, isAnchored && !isUpright && styles.aside]}>
                {isAnchored ? (
                    <NudgeBar onNudge={nudge} />
                ) : (
                    <StageNote text="Tap the floor where the set should stand" />
                )}
            </View>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    unseen: { opacity: 0 },
    controls: { position: 'absolute', right: 8, bottom: 8, left: 8, pointerEvents: 'box-none' },
    // Two buttons wide, beside the feed.
    aside: { left: 'auto', width: 140 },
});
