import { View } from 'react-native';
import { moveNameOf } from 'storyboard-core/camera/describe.js';
import { hasMove } from 'storyboard-core/camera/move.js';
import { MOVE_PRESETS } from 'storyboard-core/camera/movePresets.js';
import { changeSetup } from 'storyboard-core/project/setupEdits.js';
import { shared } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Chips from '../Chips.js';
import { useEditor } from '../editor/EditorContext.js';
import IconButton from '../IconButton.js';
import DurationSlider from './DurationSlider.js';
import Segments from './Segments.js';
import useMovePreview from './useMovePreview.js';

const ENDS = [
    { value: false, label: 'Start of the shot' },
    { value: true, label: 'End of the shot' },
];

const PRESET_OPTIONS = MOVE_PRESETS.map(({ label }) => ({ value: label, label }));

export default function MoveTab() {
    const { take, moveEnd, setMoveEnd, editScene } = useEditor();
    const { isPlaying, toggle } = useMovePreview();
    const moveName = moveNameOf(take);
    const moving = take.objects.filter(({ endMark }) => endMark);
    const summary = [moveName || 'The camera is still', ...moving.map(({ name }) => `${name} moves`)].join(' · ');

    function applyPreset(label) {
        const move = MOVE_PRESETS.find((preset) => preset.label === label).endFor(take);
        editScene(label, (tx, cursor) => changeSetup(tx, cursor, { shot: { move } }));
    }

    function removeMove() {
        const blocking = Object.fromEntries(moving.map(({ id }) => [id, { endMark: null }]));
        editScene('Remove move', (tx, cursor) => changeSetup(tx, cursor, { shot: { move: null }, blocking }));
        setMoveEnd(false);
    }

    return (
        <>
            <Chips scrolls label="Camera move" options={PRESET_OPTIONS} value={moveName} onChange={applyPreset} />
            <Segments label="Editing" options={ENDS} value={moveEnd} onChange={setMoveEnd} />
            <AppText variant="caption">
                {moveEnd
                    ? 'Put the camera and the actors where they finish.'
                    : 'Pick a move above, or set the end of the shot yourself.'}
            </AppText>
            <View style={shared.row}>
                <AppText variant="label" numberOfLines={2} style={shared.fill}>
                    {summary}
                </AppText>
                <IconButton icon="delete-outline" label="Remove move" disabled={!hasMove(take)} onPress={removeMove} />
                <Button
                    icon={isPlaying ? 'stop' : 'play'}
                    label={isPlaying ? 'Stop' : 'Preview'}
                    disabled={!hasMove(take)}
                    onPress={toggle}
                />
            </View>
            <DurationSlider />
        </>
    );
}
