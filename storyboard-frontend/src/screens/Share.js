import { useStore } from 'zustand';
import { useAccount } from '../components/account/AccountProvider.js';
import SharePeople from '../components/account/SharePeople.js';
import EmptyState from '../components/EmptyState.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { library } from '../storage/library.js';
import { showingErrors } from '../utilities/messages.js';

/** What must happen before this project can be shared, as EmptyState props. */
function obstacleTo(project, user, navigation) {
    if (!project) return { icon: 'movie-open-off-outline', title: 'This project is no longer here' };
    if (!user || user.isGuest) {
        return {
            icon: 'account-multiple-outline',
            title: 'Sign in to share',
            message: 'Cast and crew then see each new or changed shot as you make it.',
            buttons: [{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }],
        };
    }
    if (project.storage !== 'local') return null;
    return {
        icon: 'cloud-upload-outline',
        title: 'This project is only on this device',
        message: 'Move it to the cloud to share it. It still works offline.',
        buttons: [{ label: 'Move to the cloud', onPress: showingErrors(() => library.move(project.id, 'cloud')) }],
    };
}

export default function Share({ navigation, route }) {
    const project = useStore(library.store, ({ projects }) => projects.find(({ id }) => id === route.params.projectId));
    const obstacle = obstacleTo(project, useAccount().user, navigation);
    return (
        <ScreenFrame title="Share" subtitle={project?.title} scrolls={!obstacle}>
            {obstacle ? <EmptyState {...obstacle} /> : <SharePeople project={project} />}
        </ScreenFrame>
    );
}
