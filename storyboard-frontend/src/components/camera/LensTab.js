import { View } from 'react-native';
import { focalLabel } from 'storyboard-core/camera/describe.js';
import { ASPECTS, FOCAL_MM, SENSORS, horizontalFov, toDegrees } from 'storyboard-core/camera/lens.js';
import { commonPrimes } from 'storyboard-core/camera/primes.js';
import Button from '../Button.js';
import RatioSlider from './RatioSlider.js';
import SegmentField from './SegmentField.js';
import useApplyFormat from './useApplyFormat.js';
import useCameraForm from './useCameraForm.js';

const SENSOR_CAPTIONS = {
    ff35: 'Full\nframe',
    alexaLfOG: 'LF open\ngate',
    s35: 'Super\n35',
    m43: 'Micro\n4/3',
    video23: '2/3″\nvideo',
};

const SENSOR_OPTIONS = Object.entries(SENSORS).map(([value, { label }]) => ({
    value,
    label,
    caption: SENSOR_CAPTIONS[value],
}));

const lensReadout = (lens) =>
    `${focalLabel(lens.focalMm)} · Field of view ${toDegrees(horizontalFov(lens)).toFixed(1)}°`;

export default function LensTab() {
    const { control, camera, restingTake, preview, commit } = useCameraForm();
    const applyFormat = useApplyFormat();
    const changeLens = (fields) => commit('Change lens', fields);
    return (
        <>
            <View>
                <RatioSlider
                    label="Focal length"
                    value={restingTake.camera.focalMm}
                    {...FOCAL_MM}
                    round={Math.round}
                    format={(focalMm) => lensReadout({ ...camera, focalMm })}
                    onPreview={(focalMm) => preview({ focalMm })}
                    onChange={(focalMm) => changeLens({ focalMm })}
                />
                <SegmentField
                    control={control}
                    name="focalMm"
                    label="Prime lenses"
                    options={commonPrimes(camera.sensor).map((value) => ({ value, label: focalLabel(value) }))}
                    onChosen={changeLens}
                />
            </View>
            <SegmentField
                control={control}
                name="sensor"
                label="Sensor"
                options={SENSOR_OPTIONS}
                onChosen={(fields) => commit('Change sensor', fields)}
            />
            <SegmentField
                control={control}
                name="aspect"
                label="Aspect ratio"
                options={ASPECTS}
                onChosen={(fields) => commit('Change aspect ratio', fields)}
            />
            <Button look="link" label="Use this sensor and ratio for all shots" onPress={applyFormat} />
        </>
    );
}
