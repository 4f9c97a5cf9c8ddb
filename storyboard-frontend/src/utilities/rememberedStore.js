import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const restorations = [];

/** A zustand hook whose state is kept under `name`, in AsyncStorage or another `place` like it. */
export function rememberedStore(name, initialState, place = AsyncStorage) {
    const storage = createJSONStorage(() => place);
    const useRemembered = create(persist(() => initialState, { name, storage, skipHydration: true }));
    restorations.push(useRemembered.persist.rehydrate());
    return useRemembered;
}

export const rememberedStoresReady = () => Promise.all(restorations);
