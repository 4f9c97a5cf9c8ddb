import { subtract } from 'storyboard-core/camera/vectors.js';
import { shifted, turned } from 'storyboard-core/set/arranging.js';
import { isArchitecture, sizeOf } from 'storyboard-core/set/footprint.js';
import { ridersOf } from 'storyboard-core/set/resting.js';
import { fitOpening, resizeRoom } from 'storyboard-core/set/rooms.js';
import { canScale } from '../../../stage/gestures/objectDrags.js';
import { useEditor } from '../EditorContext.js';
import TypedFields from './TypedFields.js';

const SIZE_LABELS = { wall: ['Length', 'Height', 'Thickness'], floor: ['Width', null, 'Depth'] };
const SMALLEST = { floor: 0.4, wall: 0.02 };

const withValue = (values, axis, value) => values.map((other, index) => (index === axis ? value : other));

function resized(object, axis, length, objects) {
    const scale = withValue(object.scale, axis, (object.scale[axis] * length) / sizeOf(object)[axis]);
    if (object.kind === 'floor') return resizeRoom(objects, object, scale);
    const openings = object.openings?.map((opening) => fitOpening({ scale }, opening));
    return { [object.id]: { scale, ...(openings && { openings }) } };
}

export default function PlacementFields({ object }) {
    const { shownTake, commitChange } = useEditor();
    const { id, name, kind, position, rotation } = object;
    const moving = () => [object, ...ridersOf([object], shownTake.objects)];
    const change = (verb, objects) => commitChange(`${verb} ${name}`, { objects });

    const place = (label, axis) => ({
        label,
        value: position[axis],
        onChange: (value) => change('Move', shifted(moving(), subtract(withValue(position, axis, value), position))),
    });
    const turn = {
        label: 'Turn',
        type: 'angle',
        value: rotation[1],
        onChange: (yaw) => change('Rotate', turned(moving(), position, yaw - rotation[1])),
    };
    const lean = (label, axis) => ({
        label,
        type: 'angle',
        value: rotation[axis],
        onChange: (value) => change('Rotate', { [id]: { rotation: withValue(rotation, axis, value) } }),
    });
    const size = (label, axis) => ({
        label,
        value: sizeOf(object)[axis],
        min: SMALLEST[kind] ?? 0.001,
        max: 1000,
        onChange: (length) => change('Resize', resized(object, axis, length, shownTake.objects)),
    });
    const sizes = (SIZE_LABELS[kind] ?? ['Width', 'Height', 'Depth'])
        .map(size)
        .filter(({ label, value }) => label && value);
    const leans = !isArchitecture(object);
    return (
        <>
            {canScale(object) && <TypedFields fields={sizes} />}
            <TypedFields fields={[place('Across (X)', 0), place('Up (Y)', 1), place('Forward (Z)', 2)]} />
            {object.lightType !== 'lantern' && !object.aimAt && (
                <TypedFields fields={[turn, leans && lean('Tilt', 0), leans && lean('Roll', 2)]} />
            )}
        </>
    );
}
