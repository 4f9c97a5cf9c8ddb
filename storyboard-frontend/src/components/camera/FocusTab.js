import { F_STOPS, focusDistanceOf, focusLimits } from 'storyboard-core/camera/focus.js';
import { charactersInFrame, objectsWithIds } from 'storyboard-core/camera/subject.js';
import { formatLength } from 'storyboard-core/project/units.js';
import { useSettings } from '../../utilities/settings.js';
import AppText from '../AppText.js';
import Chips from '../Chips.js';
import { useEditor } from '../editor/EditorContext.js';
import Field from '../Field.js';
import RatioSlider from './RatioSlider.js';
import SegmentField from './SegmentField.js';
import useCameraForm from './useCameraForm.js';

const ALL_SHARP = 'all sharp';
const BY_TAP = 'by tap';
const SLIDER_M = { min: 0.2, max: 100 };
const STOP_OPTIONS = F_STOPS.map((value) => ({ value, label: `f/${value}` }));

function limitsText(camera, focusM, units) {
    if (focusM === null) return 'Everything is sharp. Choose what to focus on to see the depth of field.';
    const { nearM, farM, hyperfocalM } = focusLimits(camera, focusM);
    const [near, far, hyperfocal] = [nearM, farM, hyperfocalM].map((metres) => formatLength(metres, units));
    return `Sharp from ${near} to ${far} · hyperfocal ${hyperfocal}`;
}

export default function FocusTab() {
    const { pickObject } = useEditor();
    const { control, take, restingTake, camera, preview, commit } = useCameraForm();
    const units = useSettings((settings) => settings.units);
    const focusM = focusDistanceOf(take);
    const subjects = new Set([...charactersInFrame(take), ...objectsWithIds(take, [camera.focusObjectId])]);
    const options = [
        { value: ALL_SHARP, label: 'All sharp' },
        { value: BY_TAP, label: 'Tap a subject', icon: 'gesture-tap' },
        ...[...subjects].map(({ id, name }) => ({ value: id, label: name })),
    ];

    async function focusOn(choice) {
        const objectId = choice === BY_TAP ? await pickObject('Tap what to focus on') : choice;
        if (objectId) commit('Focus', { focusM: null, focusObjectId: choice === ALL_SHARP ? null : objectId });
    }

    return (
        <>
            <Chips
                scrolls
                label="Focus on"
                options={options}
                value={focusM === null ? ALL_SHARP : camera.focusObjectId}
                onChange={focusOn}
            />
            <RatioSlider
                label="Focus distance"
                value={focusDistanceOf(restingTake) ?? Infinity}
                {...SLIDER_M}
                round={(metres) => Number(metres.toPrecision(3))}
                format={(metres) => formatLength(metres, units)}
                onPreview={(metres) => preview({ focusM: Math.min(metres, SLIDER_M.max), focusObjectId: null })}
                onChange={(metres) => commit('Focus', { focusM: Math.min(metres, SLIDER_M.max), focusObjectId: null })}
            />
            <Field label="Aperture">
                <SegmentField
                    control={control}
                    name="fStop"
                    label="Aperture"
                    options={STOP_OPTIONS}
                    onChosen={(fields) => commit('Change aperture', fields)}
                />
            </Field>
            <AppText variant={focusM === null ? 'caption' : 'label'}>{limitsText(camera, focusM, units)}</AppText>
        </>
    );
}
