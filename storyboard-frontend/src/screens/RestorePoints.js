import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useState } from 'react';
import { projectOf } from 'storyboard-core/project/selectors.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import EmptyState from '../components/EmptyState.js';
import Notice from '../components/Notice.js';
import RestoreRow from '../components/saving/RestoreRow.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { askToConfirm } from '../utilities/dialogs.js';
import { showError, showMessage } from '../utilities/messages.js';
import { useCanEdit, useProject, useSession, useSessionState } from '../utilities/projectHooks.js';

const POLICY = 'One is kept on this device each time you open the project, and every ten minutes while you work.';

function timeOf({ savedAt }) {
    const day = (isToday(savedAt) && 'Today') || (isYesterday(savedAt) && 'Yesterday') || format(savedAt, 'EEE d MMM');
    return `${day}, ${format(savedAt, 'p')}`;
}

export default function RestorePoints() {
    const session = useSession();
    const points = useSessionState(({ restorePoints }) => restorePoints);
    const { title } = useProject(projectOf);
    const canEdit = useCanEdit();
    const [restoring, setRestoring] = useState(null);

    async function restore(point) {
        const message =
            'The whole project goes back to how it was then. How it is now is kept as another restore point.';
        if (!(await askToConfirm({ title: `Go back to ${timeOf(point)}?`, message, confirmLabel: 'Go back' }))) return;
        setRestoring(point);
        await session.restore(point).then(() => showMessage(`Restored to ${timeOf(point)}.`), showError);
        setRestoring(null);
    }

    return (
        <ScreenFrame title="Restore points" subtitle={title} scrolls={points.length > 0}>
            {points.length > 0 ? (
                <Notice message={POLICY} />
            ) : (
                <EmptyState icon="history" title="No restore points yet" message={POLICY} />
            )}
            {points.map((point) => (
                <RestoreRow
                    key={point.seq}
                    title={timeOf(point)}
                    detail={`${counted(point.sceneCount, 'scene')} · ${counted(point.shotCount, 'shot')}`}
                    busy={restoring === point}
                    disabled={!canEdit || Boolean(restoring)}
                    onRestore={() => restore(point)}
                />
            ))}
        </ScreenFrame>
    );
}
