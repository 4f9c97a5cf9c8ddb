import { useEffect, useEffectEvent } from 'react';
import { fetchShares } from '../../api/shares.js';
import { sync } from '../../storage/library.js';
import AppText from '../AppText.js';
import { useAccount } from './AccountProvider.js';
import Awaited from './Awaited.js';
import InviteForm from './InviteForm.js';
import ShareRow from './ShareRow.js';
import useServerData from './useServerData.js';

async function loadShares({ id }) {
    const remoteId = await sync.readyToShare(id);
    return { remoteId, shares: await fetchShares(remoteId) };
}

/** The form that invites someone, and everyone who has been invited. */
export default function SharePeople({ project }) {
    const { socket } = useAccount();
    const request = useServerData(['shares', project.id, project.remoteId], () => loadShares(project));
    const { data, reload } = request;
    const catchUp = useEffectEvent(reload);
    useEffect(() => {
        const listener = () => catchUp();
        socket?.on('projects:changed', listener).on('connect', listener);
        return () => socket?.off('projects:changed', listener).off('connect', listener);
    }, [socket]);
    return (
        <>
            <Awaited request={request} />
            {data && (
                <>
                    <InviteForm remoteId={data.remoteId} title={project.title} onInvited={reload} />
                    <AppText variant="heading">People</AppText>
                    {!data.shares.length && <AppText variant="caption">Only you, so far.</AppText>}
                    {data.shares.map((share) => (
                        <ShareRow key={share.id} share={share} onChanged={reload} />
                    ))}
                </>
            )}
        </>
    );
}
