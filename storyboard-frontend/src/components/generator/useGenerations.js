import { useNetInfo } from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { GENERATIONS_PER_DAY } from 'storyboard-core/project/generation.js';
import { fetchGenerations, requestGeneration } from '../../api/generations.js';
import { useAccount } from '../account/AccountProvider.js';
import useServerData from '../account/useServerData.js';

// A reconnection stands for whatever was missed meanwhile.
const NEWS = ['job:update', 'connect'];

/** The server's `generator`, `remaining` and latest `job`, kept current, and the `obstacle` to asking for another. */
export default function useGenerations() {
    const { user, socket, isOnline } = useAccount();
    const { isConnected } = useNetInfo();
    const isSignedIn = Boolean(user && !user.isGuest);
    const { data, mutate } = useServerData(isSignedIn ? ['generations'] : null, fetchGenerations);
    useEffect(() => {
        const refresh = () => mutate();
        NEWS.forEach((event) => socket?.on(event, refresh));
        return () => NEWS.forEach((event) => socket?.off(event, refresh));
    }, [socket, mutate]);

    const obstacle = [
        isConnected === false && 'You are offline. Generating a prop needs a connection.',
        !isOnline && 'You are offline, or the server is not answering. Generating a prop needs it.',
        data?.remaining === 0 && `You have made ${GENERATIONS_PER_DAY} props in the last 24 hours. Try again later.`,
    ].find(Boolean);
    const generate = (prompt) => requestGeneration(prompt).finally(() => mutate());
    return { ...data, isSignedIn, obstacle, generate };
}
