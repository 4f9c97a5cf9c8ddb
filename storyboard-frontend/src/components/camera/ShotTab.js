import { View } from 'react-native';
import { shotSizeOf } from 'storyboard-core/camera/describe.js';
import { changeShotDetails } from 'storyboard-core/project/setupEdits.js';
import { shared } from '../../styles/theme.js';
import CheckRow from '../CheckRow.js';
import { useEditor } from '../editor/EditorContext.js';
import LinkRow from '../LinkRow.js';
import { askShotDetails } from '../shots/shotDetails.js';
import { useCameraSettings } from './cameraSettings.js';
import DurationSlider from './DurationSlider.js';

const GUIDES = [
    { name: 'thirds', label: 'Thirds' },
    { name: 'safeAreas', label: 'Safe areas' },
];

export default function ShotTab() {
    const { take, editScene } = useEditor();
    const settings = useCameraSettings();
    const { shotSize, notes } = take.camera;

    async function editDetail(title, name) {
        const details = await askShotDetails(title, take, [name]);
        if (details) editScene(title, (tx, cursor) => changeShotDetails(tx, cursor, details));
    }

    return (
        <>
            <LinkRow
                icon="crop-free"
                label="Shot size"
                detail={`${shotSizeOf(take)} · ${shotSize ? 'your label' : 'worked out from the framing'}`}
                onPress={() => editDetail('Shot size', 'shotSize')}
            />
            <LinkRow
                icon="note-text-outline"
                label="Notes"
                detail={notes || 'Printed under the frame'}
                onPress={() => editDetail('Notes', 'notes')}
            />
            <View>
                <DurationSlider />
                <View style={shared.row}>
                    {GUIDES.map(({ name, label }) => (
                        <CheckRow
                            key={name}
                            label={label}
                            checked={settings[name]}
                            style={shared.fill}
                            onChange={(isOn) => useCameraSettings.setState({ [name]: isOn })}
                        />
                    ))}
                </View>
            </View>
        </>
    );
}
