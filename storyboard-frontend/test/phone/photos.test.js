import { act, renderHook, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { useDialogQueue } from '../../src/utilities/dialogs.js';
import { preparePicture } from '../../src/utilities/pictures.js';
import { SessionContext } from '../../src/utilities/projectHooks.js';
import usePhotoPicker from '../../src/utilities/usePhotoPicker.js';

jest.mock('expo-image-picker', () => ({
    requestMediaLibraryPermissionsAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock(
    '../../src/utilities/useMenu.js',
    () =>
        () =>
        (title, [library]) =>
            (globalThis.choosing = library.onPress()),
);

function chooseFromLibrary() {
    const onAsset = jest.fn();
    const wrapper = ({ children }) => (
        <SessionContext value={{ putAsset: async () => 'hash' }}>{children}</SessionContext>
    );
    renderHook(usePhotoPicker, { wrapper }).result.current('Backdrop', { onAsset });
    return { onAsset, done: globalThis.choosing };
}

test('a refused photo library is explained, and leads to Settings', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { onAsset, done } = chooseFromLibrary();
    await waitFor(() => expect(useDialogQueue.getState().questions[0].title).toBe('Photo access is off'));
    await act(async () => useDialogQueue.getState().questions[0].answer(true));
    await done;
    expect(openSettings).toHaveBeenCalled();
    expect([launchImageLibraryAsync.mock.calls, onAsset.mock.calls]).toEqual([[], []]);
});

/** The manipulator on a picture of this size. What it saves is a file in the cache. */
function manipulating(whole) {
    const saved = new File(Paths.cache, 'saved.jpg');
    const saveAs = (size) => async () => {
        saved.write(Uint8Array.of(1, 2, 3));
        return { uri: saved.uri, ...size };
    };
    const contextOf = (size) => ({
        resize: contextOf,
        renderAsync: async () => ({ ...size, release() {}, saveAsync: saveAs(size) }),
        release() {},
    });
    ImageManipulator.manipulate.mockReturnValue(contextOf(whole));
}

function choosePhotoOf(fileSize) {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockResolvedValue({
        assets: [{ uri: 'file:///quay.heic', fileName: 'Quay.HEIC', mimeType: 'image/heic', fileSize }],
    });
    return chooseFromLibrary();
}

test('a tall HEIC photo of 50 MB is stored as a JPEG 2,048 px high, and one byte more is refused', async () => {
    manipulating({ width: 3000, height: 4000 });
    const { onAsset, done } = choosePhotoOf(50 * 2 ** 20);
    await done;
    expect(onAsset).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Quay', mimeType: 'image/jpeg', width: 1536, height: 2048, sizeBytes: 3 }),
    );
    await expect(choosePhotoOf(50 * 2 ** 20 + 1).done).rejects.toThrow('larger than the limit of 50 MB');
});

test.each([
    [2048, 100, [2048, 100]],
    [2049, 100, [2048, 100]],
    [9000, 1, [2048, 1]],
])('a texture of %i × %i px becomes %j, and leaves no file behind', async (width, height, stored) => {
    manipulating({ width, height });
    const picture = await preparePicture({ bytes: Uint8Array.of(9) });
    expect([picture.width, picture.height]).toEqual(stored);
    expect(Paths.cache.list()).toEqual([]);
});
