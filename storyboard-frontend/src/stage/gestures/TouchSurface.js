import { useEffect, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSession } from '../../utilities/projectHooks.js';
import { createTouchController } from './createTouchController.js';
import { onDoubleTap, onLongPress, onTap } from './taps.js';

// How far a finger may wander and still be tapping.
const SLOP = 8;

/** The stage and three.js live on the JavaScript thread, so that is where the gestures are handled. */
function recognisersFor(controller) {
    const running = new Set();
    let start = null;
    const stop = (name) => (event, succeeded) => {
        if (!running.delete(name) || running.size) return;
        if (succeeded) controller.finish();
        else controller.cancel();
    };
    const tapping = (handler) => (point, succeeded) => succeeded !== false && controller.tap(handler, point);
    const recognisers = [
        Gesture.Pan()
            .minDistance(SLOP)
            .averageTouches(true)
            .onBegin(({ x, y }) => {
                start = { x, y };
            })
            .onStart(() => running.add('pan'))
            .onChange(({ x, y, changeX, changeY, numberOfPointers }) =>
                controller.move(start, { x, y, dx: changeX, dy: changeY, fingers: numberOfPointers }),
            )
            .onEnd(stop('pan')),
        Gesture.Pinch()
            .onStart(() => running.add('pinch'))
            .onChange(({ scaleChange, focalX, focalY }) => controller.pinch(scaleChange, { x: focalX, y: focalY }))
            .onEnd(stop('pinch')),
        Gesture.Tap().maxDistance(SLOP).onEnd(tapping(onTap)),
        Gesture.Tap().numberOfTaps(2).maxDelay(280).maxDistance(24).onEnd(tapping(onDoubleTap)),
        Gesture.LongPress().maxDistance(SLOP).minDuration(600).onEnd(tapping(onLongPress)),
    ];
    return Gesture.Simultaneous(...recognisers.map((recogniser) => recogniser.runOnJS(true)));
}

/** Lies over the viewport and takes its touches. `context` is `{ stage, take, handles, grid, units, settings }`. */
export default function TouchSurface({ editor, context }) {
    const session = useSession();
    const controller = useMemo(() => createTouchController(session), [session]);
    const gesture = useMemo(() => recognisersFor(controller), [controller]);
    useLayoutEffect(() => controller.follow(editor, context));
    useEffect(() => controller.cancel, [controller]);
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
    );
}
