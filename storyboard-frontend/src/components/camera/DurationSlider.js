import { DURATION_SEC } from 'storyboard-core/project/records/shotRecords.js';
import { changeShotDetails } from 'storyboard-core/project/setupEdits.js';
import { useEditor } from '../editor/EditorContext.js';
import RatioSlider from './RatioSlider.js';

export default function DurationSlider() {
    const { take, editScene } = useEditor();
    return (
        <RatioSlider
            label="Duration"
            value={take.camera.durationSec}
            {...DURATION_SEC}
            round={(seconds) => Math.round(seconds * 2) / 2}
            format={(seconds) => `${seconds} s`}
            onChange={(durationSec) =>
                editScene('Change duration', (tx, cursor) => changeShotDetails(tx, cursor, { durationSec }))
            }
        />
    );
}
