import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { showcaseOf } from 'storyboard-core/catalogue/figures.js';
import Viewport from '../../stage/Viewport.js';
import { palette, shared } from '../../styles/theme.js';
import IconButton from '../IconButton.js';
import JointHandles from './JointHandles.js';
import { FIRST_ANGLE, jointDrag, turningDrag, turntableTake } from './turntable.js';

const TURN_STEP = Math.PI / 4;

/** Follows one drag at a time. `begin(point)` chooses the drag, and `finish(outcome)` hears how it ended. */
function createDragger(stage) {
    let handlers;
    let drag;
    let outcome;
    return {
        follow: (latest) => void (handlers = latest),
        touchDown: (point) => {
            drag = handlers.begin(point);
            outcome = null;
        },
        move: (point) => {
            stage.setInteracting(true);
            outcome = drag(point);
            stage.preview(outcome.preview);
        },
        end: (event, succeeded) => {
            stage.setInteracting(false);
            if (!succeeded || !outcome || !handlers.finish(outcome)) stage.preview(null);
        },
    };
}

function DragSurface({ stage, begin, finish }) {
    const dragger = useMemo(() => createDragger(stage), [stage]);
    useLayoutEffect(() => dragger.follow({ begin, finish }));
    const pan = useMemo(
        () =>
            Gesture.Pan()
                .minDistance(4)
                .maxPointers(1)
                .runOnJS(true)
                .onBegin(dragger.touchDown)
                .onUpdate(dragger.move)
                .onEnd(dragger.end),
        [dragger],
    );
    return (
        <GestureDetector gesture={pan}>
            <View testID="character-preview" collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
    );
}

/** The character alone on a turntable. `draft` holds fields that a slider is showing but has not stored. */
export default function CharacterPreview({ subject, draft, isClose, isPosable, tools = [], style, children }) {
    const { character, take: sceneTake, change } = subject;
    const [stage, setStage] = useState(null);
    const [angle, setAngle] = useState(FIRST_ANGLE);
    const take = useMemo(
        () => turntableTake(showcaseOf({ ...character, ...draft }, sceneTake), angle, isClose),
        [character, draft, sceneTake, angle, isClose],
    );

    const begin = (point) => (isPosable && jointDrag(stage, point)) || turningDrag(stage, point, angle, isClose);
    function finish(outcome) {
        if (outcome.changes) return change(`Move ${outcome.name.toLowerCase()}`, outcome.changes);
        setAngle(outcome.angle);
        return true;
    }
    const turn = {
        icon: 'rotate-3d-variant',
        label: 'Turn',
        onPress: () => setAngle({ ...angle, yaw: angle.yaw + TURN_STEP }),
    };

    return (
        <View style={[styles.preview, style]}>
            <Viewport take={take} onStage={setStage} style={shared.fill} />
            {stage && <DragSurface stage={stage} begin={begin} finish={finish} />}
            {stage && isPosable && <JointHandles stage={stage} />}
            <View style={styles.tools}>
                {[turn, ...tools].map((tool) => (
                    <IconButton key={tool.label} captioned color={palette.white} style={styles.tool} {...tool} />
                ))}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { overflow: 'hidden' },
    tools: { position: 'absolute', top: 6, right: 6, gap: 4, pointerEvents: 'box-none' },
    tool: { width: 62, backgroundColor: palette.overlay },
});
