import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { showingErrors } from '../../utilities/messages.js';
import { useSession, useSessionState } from '../../utilities/projectHooks.js';
import ScreenFrame from '../ScreenFrame.js';
import Tabs from '../Tabs.js';
import CharacterPreview from './CharacterPreview.js';
import ExpressionPicker from './ExpressionPicker.js';
import GazePicker from './GazePicker.js';
import HeldPropPicker from './HeldPropPicker.js';
import LookForm from './LookForm.js';
import PosePicker from './PosePicker.js';
import usePoseTools from './usePoseTools.js';

const TABS = [
    { value: 'pose', label: 'Pose', Panel: PosePicker },
    { value: 'expression', label: 'Expression', Panel: ExpressionPicker, isClose: true },
    { value: 'body', label: 'Body', Panel: LookForm, isLook: true },
    { value: 'head', label: 'Head', Panel: LookForm, isLook: true, isClose: true },
    { value: 'gaze', label: 'Look at', Panel: GazePicker, isClose: true },
    { value: 'holds', label: 'Holds', Panel: HeldPropPicker },
];
const LOOK_TABS = TABS.filter(({ isLook }) => isLook);

/** The preview beside or above the settings. A subject outside any scene has only looks. `children` lie over the preview. */
export default function CharacterWorkbench({ subject, subtitle, actions = [], children }) {
    const session = useSession();
    const canUndo = useSessionState(({ undoLabel }) => Boolean(undoLabel));
    const canRedo = useSessionState(({ redoLabel }) => Boolean(redoLabel));
    const { width, height } = useWindowDimensions();
    const tabs = subject.take ? TABS : LOOK_TABS;
    const [tab, setTab] = useState(tabs[0].value);
    const [draft, setDraft] = useState(null);
    const poseTools = usePoseTools(subject);
    const { Panel, isClose = false } = tabs.find(({ value }) => value === tab);
    const isPosing = tab === 'pose';
    const isWide = width > height;

    const history = [
        { icon: 'undo', label: 'Undo', disabled: !canUndo, onPress: showingErrors(() => session.undo()) },
        { icon: 'redo', label: 'Redo', disabled: !canRedo, onPress: showingErrors(() => session.redo()) },
    ];
    return (
        <ScreenFrame title={subject.character.name} subtitle={subtitle} actions={[...history, ...actions]}>
            <View style={[styles.bench, isWide && styles.wide]}>
                <CharacterPreview
                    subject={subject}
                    draft={draft}
                    isClose={isClose}
                    isPosable={isPosing}
                    tools={isPosing ? poseTools : []}
                    style={isWide ? styles.half : [styles.above, { maxHeight: width * 0.75 }]}
                >
                    {children}
                </CharacterPreview>
                <View style={styles.half}>
                    <Tabs tabs={tabs} value={tab} onChange={setTab} />
                    <Panel subject={subject} part={tab} onDraft={setDraft} />
                </View>
            </View>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    bench: { flex: 1 },
    wide: { flexDirection: 'row' },
    half: { flex: 1 },
    above: { flex: 0.85 },
});
