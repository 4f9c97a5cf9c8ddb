import { useStore } from 'zustand';
import NeedsAccount from '../components/account/NeedsAccount.js';
import ShareList from '../components/account/ShareList.js';
import useServerData from '../components/account/useServerData.js';
import Busy from '../components/Busy.js';
import Button from '../components/Button.js';
import Notice from '../components/Notice.js';
import { shareProjectFile } from '../components/saving/useSavingMenu.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { library, sync } from '../storage/library.js';
import { showingErrors } from '../utilities/messages.js';

function Sharing({ project: { id, title, storage } }) {
    const isOnServer = storage !== 'local';
    const {
        data: remoteId,
        error,
        mutate,
    } = useServerData(isOnServer ? ['remoteId', id] : null, () => sync.readyToShare(id));
    if (!isOnServer) {
        const move = { label: 'Move', onPress: showingErrors(() => library.move(id, 'cloud')) };
        return (
            <Notice
                message="This project is only on this device. Move it to the cloud to invite people."
                action={move}
            />
        );
    }
    if (error) return <Notice warns message={error.message} action={{ label: 'Retry', onPress: () => mutate() }} />;
    return remoteId ? <ShareList remoteId={remoteId} title={title} /> : <Busy label="Uploading the project" />;
}

export default function ShareProject({ route }) {
    const project = useStore(library.store, ({ projects }) => projects.find(({ id }) => id === route.params.projectId));
    if (!project) return <ScreenFrame title="Share" />;
    return (
        <ScreenFrame title="Share" subtitle={project.title} scrolls>
            <NeedsAccount reason="Sign in to invite people, who then see each change as you make it.">
                <Sharing project={project} />
            </NeedsAccount>
            <Button
                look="plain"
                icon="file-send-outline"
                label="Send a copy as a file"
                onPress={showingErrors(() => shareProjectFile(project))}
            />
        </ScreenFrame>
    );
}
