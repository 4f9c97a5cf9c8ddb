import { WALL_HEIGHT, withCeiling } from 'storyboard-core/set/rooms.js';
import CheckRow from '../../CheckRow.js';
import { useEditor } from '../EditorContext.js';
import TypedFields from './TypedFields.js';

export default function FloorFields({ object: floor }) {
    const { take, commitChange } = useEditor();
    const setCeiling = (height) =>
        commitChange('Change ceiling', { objects: withCeiling(take.objects, floor, height) });
    const height = { label: 'Ceiling height', value: floor.ceiling, min: 0.5, max: 100, onChange: setCeiling };
    return (
        <>
            <CheckRow
                label="Ceiling"
                checked={Boolean(floor.ceiling)}
                onChange={(checked) => setCeiling(checked ? WALL_HEIGHT : null)}
            />
            {Boolean(floor.ceiling) && <TypedFields fields={[height]} />}
        </>
    );
}
