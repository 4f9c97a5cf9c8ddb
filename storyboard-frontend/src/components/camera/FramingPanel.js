import { StyleSheet, View } from 'react-native';
import { FRAMINGS, canBeFramed } from 'storyboard-core/camera/framingChoices.js';
import { ANGLES, SIZES } from 'storyboard-core/camera/sizes.js';
import { hasSubjectMoved } from 'storyboard-core/camera/subject.js';
import { palette, shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import CheckRow from '../CheckRow.js';
import { useEditor } from '../editor/EditorContext.js';
import PanelScroll from '../editor/PanelScroll.js';
import IconButton from '../IconButton.js';
import Notice from '../Notice.js';
import { reframeLiveShot } from '../shots/reframeLiveShot.js';
import { useCameraSettings } from './cameraSettings.js';
import SegmentField from './SegmentField.js';
import useFraming from './useFraming.js';

const OTHER_ROLES = { overShoulder: 'Over', twoShot: 'With', pointOfView: 'Sees' };

function NameRow({ label, objects, ...field }) {
    const options = objects.map(({ id, name }) => ({ value: id, label: name }));
    return (
        <View style={shared.row}>
            <AppText variant="label" color={palette.slate} style={styles.role}>
                {label}
            </AppText>
            <SegmentField label={label} options={options} style={shared.fill} {...field} />
        </View>
    );
}

export default function FramingPanel() {
    const editor = useEditor();
    const { take, selection, moveEnd } = editor;
    const { control, choices, frame, reverse, crossLine, faceEachOther } = useFraming();
    const choosesLens = useCameraSettings((settings) => settings.choosesLens);
    const subjects = take.objects.filter(
        (object) =>
            object.kind === 'character' || (canBeFramed(object) && [choices.who, ...selection].includes(object.id)),
    );
    const others = subjects.filter(({ id, kind }) => id !== choices.who && kind === 'character');
    const otherRole = others.length > 1 && OTHER_ROLES[choices.framing];
    const fields = { control, onChosen: frame };

    function chooseLens(isOn) {
        useCameraSettings.setState({ choosesLens: isOn });
        if (isOn && choices.framing) frame({});
    }

    return (
        <PanelScroll>
            {hasSubjectMoved(take) && !moveEnd && (
                <Notice
                    warns
                    message="The subject has moved."
                    action={{ label: 'Reframe', onPress: () => reframeLiveShot(editor) }}
                />
            )}
            {subjects.length ? (
                <>
                    <NameRow {...fields} name="who" label="Who" objects={subjects} />
                    <SegmentField
                        control={control}
                        name="framing"
                        label="Framing"
                        options={FRAMINGS.map((one) => ({ ...one, disabled: one.needsTwo && !others.length }))}
                        onChosen={({ framing }) => frame({ framing, size: null })}
                    />
                </>
            ) : (
                <Notice message="Nobody is in this shot. Pick a size to frame the set, or select a prop to frame it." />
            )}
            {Boolean(otherRole) && <NameRow {...fields} name="other" label={otherRole} objects={others} />}
            <SegmentField {...fields} name="size" label="Shot size" options={SIZES} />
            <SegmentField {...fields} name="angle" label="Angle" options={ANGLES} />
            <View style={shared.row}>
                <CheckRow label="Pick the lens too" checked={choosesLens} style={shared.fill} onChange={chooseLens} />
                <IconButton
                    captioned
                    icon="flip-vertical"
                    label="Other side"
                    disabled={!crossLine || !choices.framing}
                    style={styles.turn}
                    onPress={crossLine}
                />
                <IconButton captioned icon="swap-horizontal" label="Reverse" style={styles.turn} onPress={reverse} />
            </View>
            {faceEachOther && <Button look="link" label="Face each other" onPress={faceEachOther} />}
        </PanelScroll>
    );
}

const styles = StyleSheet.create({
    role: { minWidth: 34 },
    turn: { minWidth: 72, backgroundColor: palette.field },
});
