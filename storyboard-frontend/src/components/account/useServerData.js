import { useEffect } from 'react';
import useSWR from 'swr';
import { useAccount } from './AccountProvider.js';

/** SWR for the signed-in person, fetched again when the server says that their lists changed. A null `key` waits. */
export default function useServerData(key, fetcher) {
    const { user, address, socket } = useAccount();
    const data = useSWR(key && [address, user?.id, ...key], () => fetcher(), {
        shouldRetryOnError: false,
        dedupingInterval: 0,
    });
    const { mutate } = data;
    useEffect(() => {
        const refresh = () => mutate();
        socket?.on('projects:changed', refresh);
        return () => socket?.off('projects:changed', refresh);
    }, [socket, mutate]);
    return data;
}
