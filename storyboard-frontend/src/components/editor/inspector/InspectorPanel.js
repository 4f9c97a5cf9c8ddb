import { View } from 'react-native';
import { setMovesBetweenShots } from 'storyboard-core/project/objectEdits.js';
import { canScale } from '../../../stage/gestures/objectDrags.js';
import { shared } from '../../../styles/theme.js';
import Button from '../../Button.js';
import CheckRow from '../../CheckRow.js';
import ColorSwatches from '../../ColorSwatches.js';
import EmptyState from '../../EmptyState.js';
import IconButton from '../../IconButton.js';
import Notice from '../../Notice.js';
import { useEditor } from '../EditorContext.js';
import PanelScroll from '../PanelScroll.js';
import { PAINT_COLORS } from '../swatches.js';
import useSelectionActions from '../useSelectionActions.js';
import FloorFields from './FloorFields.js';
import LightFields from './LightFields.js';
import PlacementFields from './PlacementFields.js';
import TypedFields from './TypedFields.js';
import WallFields from './WallFields.js';

const FIELDS_OF_KIND = { light: LightFields, wall: WallFields, floor: FloorFields };
const PAINTABLE_KINDS = ['prop', 'shape', 'wall', 'floor'];

function ObjectFields({ object, changeEach }) {
    const { editScene } = useEditor();
    const OwnFields = FIELDS_OF_KIND[object.kind];
    const setMoves = (moves) =>
        editScene(`Change ${object.name}`, (tx, cursor) => setMovesBetweenShots(tx, cursor, object.id, moves));
    const rename = {
        label: 'Name',
        type: 'name',
        value: object.name,
        onChange: (name) => changeEach('Rename', { name }),
    };
    const unlock = { label: 'Unlock', onPress: () => changeEach('Unlock', { locked: false }) };
    return (
        <>
            {OwnFields && <OwnFields object={object} />}
            {object.locked ? (
                <Notice message="Locked in place." action={unlock} />
            ) : (
                <PlacementFields object={object} />
            )}
            {canScale(object) && (
                <CheckRow
                    label="Moves between shots"
                    detail={
                        object.moves ? 'Each shot remembers its place.' : 'It stands in the same place in every shot.'
                    }
                    checked={Boolean(object.moves)}
                    onChange={setMoves}
                />
            )}
            <TypedFields fields={[rename]} />
        </>
    );
}

export default function InspectorPanel() {
    const { selected, changeView } = useEditor();
    const { only, changeEach, endMarkItem, editCharacter, duplicate, remove, showMore } = useSelectionActions();
    if (!selected.length) return <EmptyState title="Nothing is selected" message="Tap something on the set." />;
    const paint = (color) =>
        changeEach('Paint', { color }) && changeView({ setChange: { earlier: selected, isPaint: true } });
    const colors = new Set(selected.map(({ color }) => color ?? null));
    return (
        <PanelScroll>
            {only?.kind === 'character' && (
                <View style={shared.row}>
                    <Button label="Pose and look" style={shared.fill} onPress={editCharacter} />
                    <Button look="plain" style={shared.fill} {...endMarkItem} />
                </View>
            )}
            {selected.every(({ kind }) => PAINTABLE_KINDS.includes(kind)) && (
                <ColorSwatches
                    label="Colour"
                    colors={PAINT_COLORS}
                    value={colors.size === 1 ? [...colors][0] : undefined}
                    onChange={paint}
                />
            )}
            {only && <ObjectFields key={only.id} object={only} changeEach={changeEach} />}
            <View style={shared.row}>
                <Button look="plain" label="Duplicate" style={shared.fill} onPress={duplicate} />
                <Button look="plain" label="Delete" style={shared.fill} onPress={remove} />
                <IconButton icon="dots-horizontal" label="More" onPress={showMore} />
            </View>
        </PanelScroll>
    );
}
