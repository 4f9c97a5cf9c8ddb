import { counted } from 'storyboard-core/screenplay/words.js';
import { useStore } from 'zustand';
import EmptyState from '../components/EmptyState.js';
import IconButton from '../components/IconButton.js';
import Notice from '../components/Notice.js';
import RestoreRow from '../components/saving/RestoreRow.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { library } from '../storage/library.js';
import { KEPT_DAYS, daysLeft } from '../storage/restorePoints.js';
import { askToConfirm } from '../utilities/dialogs.js';
import { showMessage, showingErrors } from '../utilities/messages.js';

const POLICY = `A deleted project stays here for ${KEPT_DAYS} days.`;

const restore = showingErrors(async ({ id, title }) => {
    await library.restore(id);
    showMessage(`“${title}” is back in your projects.`);
});

const erase = showingErrors(async ({ id, title }) => {
    const question = { title: `Erase “${title}”?`, message: 'This cannot be undone.', confirmLabel: 'Erase' };
    if (await askToConfirm(question)) await library.erase(id);
});

export default function RecentlyDeleted() {
    const deleted = useStore(library.store, (state) => state.deleted);
    if (deleted.length === 0) {
        return (
            <ScreenFrame title="Recently deleted">
                <EmptyState icon="delete-empty-outline" title="Nothing has been deleted" message={POLICY} />
            </ScreenFrame>
        );
    }
    return (
        <ScreenFrame title="Recently deleted" scrolls>
            <Notice message={POLICY} />
            {deleted.map((project) => (
                <RestoreRow
                    key={project.id}
                    title={project.title}
                    detail={`${counted(project.sceneCount, 'scene')} · ${counted(daysLeft(project.deletedAt), 'day')} left`}
                    onRestore={() => restore(project)}
                >
                    <IconButton
                        icon="delete-forever-outline"
                        label={`Erase ${project.title}`}
                        onPress={() => erase(project)}
                    />
                </RestoreRow>
            ))}
        </ScreenFrame>
    );
}
