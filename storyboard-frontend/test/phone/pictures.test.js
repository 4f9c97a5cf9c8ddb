import { File, Paths } from 'expo-file-system';
import { GLView } from 'expo-gl';
import { Image, PixelRatio, Platform } from 'react-native';
import { decodeImage } from '../../src/stage/decodeImage';
import { openStillSurface } from '../../src/stage/stillSurface';
import { pictureStore } from '../../src/stage/thumbnails/pictureStore';

// There is no GL here, so the renderer is a stand-in that only names each target's framebuffer.
jest.mock('three', () => ({
    ...jest.requireActual('three'),
    WebGLRenderer: class {
        properties = { get: (target) => ({ __webglFramebuffer: { id: target.width } }) };
    },
}));

const BYTES = Uint8Array.of(0x89, 2, 3);

test('a still is a snapshot of the target that it was drawn into, and leaves no file', async () => {
    const gl = { flushEXP: jest.fn() };
    const snapshot = new File(Paths.cache, 'snapshot.png');
    snapshot.write(BYTES);
    GLView.createContextAsync = async () => gl;
    GLView.takeSnapshotAsync.mockResolvedValue({ uri: snapshot.uri });
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    const surface = await openStillSurface();
    const size = { width: surface.fit(1920), height: surface.fit(1920 / 2.39) };
    const draw = jest.fn();
    expect([...(await surface.capture(size, 'png', draw))]).toEqual([...BYTES]);
    expect(size).toEqual({ width: 1920, height: Platform.OS === 'ios' ? 804 : 803 });
    expect(draw.mock.calls[0][0]).toMatchObject(size);
    const wanted = { framebuffer: { id: 1920 }, rect: { x: 0, y: 0, ...size }, format: 'png' };
    expect(GLView.takeSnapshotAsync).toHaveBeenCalledWith(gl, expect.objectContaining(wanted));
    expect(snapshot.exists).toBe(false);
});

test('a texture is read from a file, which goes when the texture does', async () => {
    jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 4, height: 2 });
    const texture = await decodeImage(BYTES);
    const file = new File(texture.image.data.localUri);
    expect(texture.image).toMatchObject({ width: 4, height: 2 });
    expect([...(await file.bytes())]).toEqual([...BYTES]);
    texture.dispose();
    expect(file.exists).toBe(false);
});

test('thumbnails are kept as files, up to a limit', async () => {
    const keys = ['a', 'b', 'c'];
    expect(await pictureStore.read('a')).toBeNull();
    for (const key of keys) expect(await pictureStore.write(key, BYTES)).toBe(await pictureStore.read(key));
    await pictureStore.keepNewest(2);
    expect((await Promise.all(keys.map(pictureStore.read))).filter(Boolean)).toHaveLength(2);
});
