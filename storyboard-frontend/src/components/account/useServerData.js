import useSWR from 'swr';
import { useAccount } from './AccountProvider.js';

const ONLY_WHEN_ASKED = { shouldRetryOnError: false, revalidateOnFocus: false, dedupingInterval: 0 };

/** What `load` fetches, kept apart for each account. A null `key` fetches nothing. */
export default function useServerData(key, load) {
    const { user, address } = useAccount();
    const { data, error, mutate } = useSWR(key && [address, user?.id, ...key], load, ONLY_WHEN_ASKED);
    return { data, error, reload: () => mutate() };
}
