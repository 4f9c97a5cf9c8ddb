import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
    read: (name) => getItemAsync(name, options),
    write: (name, text) => setItemAsync(name, text, options),
    erase: (name) => deleteItemAsync(name, options),
};
