import { Camera } from 'expo-camera';
import { focalLabel } from 'storyboard-core/camera/describe.js';
import { formatLength } from 'storyboard-core/project/units.js';
import { showingErrors } from '../../utilities/messages.js';
import { askForMotion } from '../../utilities/motion';
import { explainRefusedPermission } from '../../utilities/permissions.js';
import { useSettings } from '../../utilities/settings.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Notice from '../Notice.js';
import ScreenFrame from '../ScreenFrame.js';
import SliderField from '../SliderField.js';
import { useArSettings } from './arSettings.js';

const NO_MOTION = {
    title: 'Motion sensors are off',
    message: 'AR turns the set as you turn your phone. Allow motion and orientation to use it.',
};
const NO_CAMERA = {
    title: 'Camera access is off',
    message: 'AR shows your set over what the camera sees. Allow the camera to use it.',
};

/** The two things that a phone cannot measure, and the tap that asks for permissions. */
export default function ArSetup({ onStart }) {
    const { heldHeight, phoneLensMm } = useArSettings();
    const units = useSettings((settings) => settings.units);
    const start = showingErrors(async () => {
        // Motion comes first: a browser asks for it only straight after a tap.
        if (!(await askForMotion())) return explainRefusedPermission(NO_MOTION);
        if (!(await Camera.requestCameraPermissionsAsync()).granted) return explainRefusedPermission(NO_CAMERA);
        onStart();
    });
    return (
        <ScreenFrame title="AR" scrolls>
            <AppText>
                Stand this scene’s actors and props in a real location, walk round them, and capture shots.
            </AppText>
            <SliderField
                label="Height of the phone above the floor"
                value={heldHeight}
                min={0.2}
                max={2.2}
                step={0.05}
                format={(metres) => formatLength(metres, units)}
                onChange={(value) => useArSettings.setState({ heldHeight: value })}
            />
            <SliderField
                label="Phone’s main lens, in full frame terms"
                value={phoneLensMm}
                min={20}
                max={35}
                step={1}
                format={focalLabel}
                onChange={(value) => useArSettings.setState({ phoneLensMm: value })}
            />
            <Button icon="camera" label="Start the camera" onPress={start} />
            <Notice message="The phone follows its own turning and counts your steps. It does not see the floor, so the set drifts as you walk: nudge it back, or re-anchor." />
        </ScreenFrame>
    );
}
