import { File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import { newId } from 'storyboard-core/project/ids.js';
import { DataTexture, LinearFilter, LinearMipmapLinearFilter } from 'three';

const PNG_FIRST_BYTE = 0x89;

/** A texture from PNG or JPEG bytes, top row first. expo-gl decodes only files, so one lives as long as the texture. */
export async function decodeImage(bytes) {
    const file = new File(Paths.cache, `texture-${newId()}.${bytes[0] === PNG_FIRST_BYTE ? 'png' : 'jpg'}`);
    file.write(bytes);
    const { width, height } = await Image.getSize(file.uri);
    const texture = Object.assign(new DataTexture({ localUri: file.uri }, width, height), {
        magFilter: LinearFilter,
        minFilter: LinearMipmapLinearFilter,
        generateMipmaps: true,
        needsUpdate: true,
    });
    texture.addEventListener('dispose', () => file.exists && file.delete());
    return texture;
}
