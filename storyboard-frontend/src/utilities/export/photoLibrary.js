import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { writeCacheFile } from '../cacheFile.js';

export const photoLibrary = {
    mayAdd: async () => (await requestPermissionsAsync(true, [])).granted,
    async add(picture) {
        const file = await writeCacheFile(picture);
        await Asset.create(file.uri);
        file.delete();
    },
};
