import { rememberedStore } from '../../utilities/rememberedStore.js';

const MOST_RECENT = 24;

export const useRecentProps = rememberedStore('recentProps', { ids: [] });

export function rememberProp(id) {
    useRecentProps.setState(({ ids }) => ({ ids: [id, ...ids.filter((other) => other !== id)].slice(0, MOST_RECENT) }));
}
