import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const vault = { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
