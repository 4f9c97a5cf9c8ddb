import { rememberedStore } from '../utilities/rememberedStore.js';
import { nearbyServer } from './nearbyServer';

/** The server that the app finds by itself, if any. */
export const foundAddress = () =>
    process.env.EXPO_PUBLIC_BACKEND_URL || nearbyServer(process.env.EXPO_PUBLIC_BACKEND_PORT);

export const useChosenServer = rememberedStore('server', { address: null });

export const chooseServer = (address) =>
    useChosenServer.setState({ address: address === foundAddress() ? null : address });
