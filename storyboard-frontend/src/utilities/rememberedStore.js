import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const restorations = [];

/** A zustand hook whose state is kept in AsyncStorage under `name`. */
export function rememberedStore(name, initialState) {
    const storage = createJSONStorage(() => AsyncStorage);
    const useRemembered = create(persist(() => initialState, { name, storage, skipHydration: true }));
    restorations.push(useRemembered.persist.rehydrate());
    return useRemembered;
}

export const rememberedStoresReady = () => Promise.all(restorations);
