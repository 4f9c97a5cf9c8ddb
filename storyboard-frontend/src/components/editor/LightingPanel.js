import { View } from 'react-native';
import { toDegrees, toRadians } from 'storyboard-core/camera/lens.js';
import { changeScene } from 'storyboard-core/project/sceneEdits.js';
import { newLight } from 'storyboard-core/set/lights.js';
import { shared } from '../../styles/theme.js';
import Button from '../Button.js';
import Chips from '../Chips.js';
import ColorSwatches from '../ColorSwatches.js';
import Field from '../Field.js';
import SliderField from '../SliderField.js';
import { useEditor } from './EditorContext.js';
import ObjectRow from './ObjectRow.js';
import PanelScroll from './PanelScroll.js';
import { GROUND_COLORS } from './swatches.js';
import usePlacing from './usePlacing.js';

const TIMES_OF_DAY = [
    { value: 'dawn', label: 'Dawn' },
    { value: 'day', label: 'Day' },
    { value: 'dusk', label: 'Dusk' },
    { value: 'night', label: 'Night' },
];

// As on the plan, whose top is north.
const COMPASS = ['South', 'South-east', 'East', 'North-east', 'North', 'North-west', 'West', 'South-west'];

export default function LightingPanel() {
    const { take, sceneId, stage, editScene, openPanel } = useEditor();
    const place = usePlacing();
    const { timeOfDay, sunAngle, groundColor } = take.scene;
    const change = (label, changes) => editScene(label, (tx) => changeScene(tx, sceneId, changes));
    const addLight = (type) => place(newLight(type)) && openPanel('inspector');
    const lights = [...take.objects, ...take.hiddenObjects].filter(({ kind }) => kind === 'light');
    return (
        <PanelScroll>
            <Field label="Time of day">
                <Chips
                    label="Time of day"
                    options={TIMES_OF_DAY}
                    value={timeOfDay}
                    onChange={(value) => change('Change time of day', { timeOfDay: value })}
                />
            </Field>
            <SliderField
                label={timeOfDay === 'night' ? 'Moon direction' : 'Sun direction'}
                value={((Math.round(toDegrees(sunAngle)) % 360) + 360) % 360}
                min={0}
                max={355}
                step={5}
                format={(degrees) => COMPASS[Math.round(degrees / 45) % COMPASS.length]}
                onPreview={(degrees) => stage?.preview({ scene: { sunAngle: toRadians(degrees) } })}
                onChange={(degrees) => change('Move the sun', { sunAngle: toRadians(degrees) })}
            />
            <View style={shared.row}>
                <Button look="plain" label="Add spotlight" style={shared.fill} onPress={() => addLight('spot')} />
                <Button look="plain" label="Add lantern" style={shared.fill} onPress={() => addLight('lantern')} />
            </View>
            {lights.length > 0 && (
                <View>
                    {lights.map((light) => (
                        <ObjectRow key={light.id} object={light} opensInspector />
                    ))}
                </View>
            )}
            <ColorSwatches
                label="Ground"
                colors={GROUND_COLORS}
                value={groundColor}
                onChange={(value) => change('Change the ground', { groundColor: value })}
            />
        </PanelScroll>
    );
}
