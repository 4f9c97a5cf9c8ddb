import { useEffect, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSession } from '../../utilities/projectHooks.js';
import { createTouchController } from './createTouchController.js';
import { onDoubleTap, onLongPress, onTap } from './taps.js';

// How far a finger may wander and still be tapping.
const SLOP = 8;

// Kept out of the gesture chains below: Babel turns a function written there into a worklet,
// which gets its own copy of whatever it closes over.
function listenersFor(controller) {
    const running = new Set();
    return {
        touchDown: ({ x, y }) => controller.touchDown({ x, y }),
        drag: ({ x, y, changeX, changeY, numberOfPointers }) =>
            controller.move({ x, y, dx: changeX, dy: changeY, fingers: numberOfPointers }),
        pinch: ({ scaleChange, focalX, focalY }) => controller.pinch(scaleChange, { x: focalX, y: focalY }),
        started: (name) => () => running.add(name),
        ended: (name) => (event, succeeded) => {
            if (running.delete(name) && !running.size) controller.end({ keeps: succeeded });
        },
        tapped: (handler) => (point, succeeded) => succeeded && controller.tap(handler, point),
    };
}

/** The stage and three.js live on the JavaScript thread, so that is where the gestures are handled. */
function recognisersFor(controller) {
    const on = listenersFor(controller);
    const recognisers = [
        Gesture.Pan()
            .withTestId('stage-drag')
            .minDistance(SLOP)
            .averageTouches(true)
            .onBegin(on.touchDown)
            .onStart(on.started('pan'))
            .onChange(on.drag)
            .onEnd(on.ended('pan')),
        Gesture.Pinch().onStart(on.started('pinch')).onChange(on.pinch).onEnd(on.ended('pinch')),
        Gesture.Tap().maxDistance(SLOP).onEnd(on.tapped(onTap)),
        Gesture.Tap().numberOfTaps(2).maxDelay(280).maxDistance(24).onEnd(on.tapped(onDoubleTap)),
        Gesture.LongPress().maxDistance(SLOP).minDuration(600).onEnd(on.tapped(onLongPress)),
    ];
    return Gesture.Simultaneous(...recognisers.map((recogniser) => recogniser.runOnJS(true)));
}

/** Lies over the viewport and takes its touches. `context` is `{ stage, take, handles, grid, units, settings }`. */
export default function TouchSurface({ editor, context }) {
    const session = useSession();
    const controller = useMemo(() => createTouchController(session), [session]);
    const gesture = useMemo(() => recognisersFor(controller), [controller]);
    useLayoutEffect(() => controller.follow(editor, context));
    useEffect(() => () => controller.end({ keeps: false }), [controller]);
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
    );
}
