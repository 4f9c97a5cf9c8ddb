import { StyleSheet, View } from 'react-native';
import { focalLabel, shotSizeOf } from 'storyboard-core/camera/describe.js';
import { horizontalFov, toDegrees, toRadians } from 'storyboard-core/camera/lens.js';
import { dolly, pan, pedestal, placementOf, roll, tilt, truck, zoom } from 'storyboard-core/camera/operate.js';
import { subjectDistanceOf } from 'storyboard-core/camera/subject.js';
import { formatLength } from 'storyboard-core/project/units.js';
import { shared } from '../../styles/theme.js';
import { useSettings } from '../../utilities/settings.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import JogWheel from './JogWheel.js';
import useCameraForm from './useCameraForm.js';

const USUAL_DISTANCE_M = 4;
// A drag this long moves the picture by its own width, on any lens and at any distance.
const POINTS_PER_FRAME = 320;

const degrees = (radians) => `${Number(toDegrees(radians).toFixed(1)) + 0}°`;

/** Each wheel's `turn(points)` gives the camera that results. */
function wheelsFor(restingTake, take, units) {
    const { camera } = restingTake;
    const angle = (points) => (points / POINTS_PER_FRAME) * horizontalFov(camera);
    const reach = subjectDistanceOf(restingTake) ?? USUAL_DISTANCE_M;
    const [up, left, over] = take.camera.camRotation;
    const subjectM = subjectDistanceOf(take);
    const wheel = (label, [less, more], icons, readout, turn) => ({
        label,
        readout,
        turn,
        less: { label: `${label} ${less}`, icon: icons[0] },
        more: { label: `${label} ${more}`, icon: icons[1] },
    });
    const sideways = [
        ['left', 'right'],
        ['chevron-left', 'chevron-right'],
    ];
    const upright = [
        ['down', 'up'],
        ['chevron-down', 'chevron-up'],
    ];
    const inward = [
        ['out', 'in'],
        ['minus', 'plus'],
    ];
    return [
        wheel('Pan', ...sideways, degrees(-left), (points) => pan(camera, angle(points))),
        wheel('Tilt', ...upright, degrees(up), (points) => tilt(camera, angle(points))),
        wheel('Dolly', ...inward, subjectM && formatLength(subjectM, units), (points) =>
            dolly(camera, reach * (1 - Math.exp(-points / 200))),
        ),
        wheel('Zoom', ...inward, focalLabel(take.camera.focalMm), (points) => zoom(camera, Math.exp(points / 200))),
        wheel('Truck', ...sideways, null, (points) => truck(camera, angle(points) * reach)),
        wheel('Height', ...upright, formatLength(take.camera.camPosition[1], units), (points) =>
            pedestal(camera, angle(points) * reach),
        ),
        wheel('Roll', ['left', 'right'], ['rotate-left', 'rotate-right'], degrees(-over), (points) =>
            roll(camera, toRadians(points / 5)),
        ),
    ];
}

export default function OperateTab() {
    const { take, restingTake, camera, preview, commit } = useCameraForm();
    const units = useSettings((settings) => settings.units);
    const subjectM = subjectDistanceOf(take);
    const over = camera.camRotation[2];
    return (
        <>
            <View style={shared.wrap}>
                {wheelsFor(restingTake, take, units).map(({ turn, ...wheel }) => (
                    <JogWheel
                        key={wheel.label}
                        {...wheel}
                        onTurn={(points) => preview(placementOf(turn(points)))}
                        onTurned={(points) => commit(wheel.label, placementOf(turn(points)))}
                    />
                ))}
                <Button
                    look="plain"
                    label="Level"
                    icon="spirit-level"
                    disabled={over === 0}
                    style={styles.level}
                    onPress={() => commit('Level the camera', placementOf(roll(camera, over)))}
                />
            </View>
            <AppText variant="label">
                {shotSizeOf(take)}
                {subjectM !== null && ` · subject at ${formatLength(subjectM, units)}`}
            </AppText>
            <AppText variant="caption">Drag across a wheel, or tap its ends to nudge.</AppText>
        </>
    );
}

const styles = StyleSheet.create({
    level: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: 0 },
});
