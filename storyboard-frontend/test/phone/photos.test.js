import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { useDialogQueue } from '../../src/utilities/dialogs.js';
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

test('a tall HEIC photo is stored as a JPEG 2,048 px high', async () => {
    const contextOf = (width, height) => ({
        resize: (size) => contextOf(Math.round((width * size.height) / height), size.height),
        renderAsync: async () => ({
            width,
            height,
            release() {},
            saveAsync: async () => ({ base64: 'AAAA', width, height }),
        }),
        release() {},
    });
    ImageManipulator.manipulate.mockReturnValue(contextOf(3000, 4000));
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockResolvedValue({
        assets: [{ uri: 'file:///quay.heic', fileName: 'Quay.HEIC', mimeType: 'image/heic' }],
    });
    const { onAsset, done } = chooseFromLibrary();
    await done;
    expect(onAsset).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Quay', mimeType: 'image/jpeg', width: 1536, height: 2048 }),
    );
});
