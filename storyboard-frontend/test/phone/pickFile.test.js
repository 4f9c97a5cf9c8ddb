import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { pickFiles } from '../../src/utilities/pickFile.js';
import { takeTemporaryFile } from '../../src/utilities/temporaryFile.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const MB = 1024 * 1024;

function offer(name, bytes) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    // Some Android providers report no size.
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: file.uri }] });
}

test('a picked file is read whole or in pieces', async () => {
    const bytes = new Uint8Array(MB + 3);
    bytes.set([7, 8, 9], MB);
    offer('long.fdx', bytes);
    const [file] = await pickFiles();
    const pieces = [];
    for await (const piece of file.pieces()) pieces.push(piece);
    expect([file.name, file.size, (await file.read()).length]).toEqual(['long.fdx', MB + 3, MB + 3]);
    expect([pieces[0].length, [...pieces[1]]]).toEqual([MB, [7, 8, 9]]);
});

test('a file over the limit is refused', async () => {
    offer('big.glb', new Uint8Array(MB + 1));
    await expect(pickFiles({ maxBytes: MB, what: 'model' })).rejects.toThrow('model is larger than the limit of 1 MB');
});

test('a copy that the file system is not shown, as in Expo Go on Android, is fetched', async () => {
    const uri = 'file:///elsewhere/DocumentPicker/copy.fdx';
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'short.fdx', uri, size: 2 }] });
    const fetching = jest.spyOn(globalThis, 'fetch');
    fetching.mockResolvedValue({ arrayBuffer: async () => Uint8Array.of(4, 5).buffer });
    const [file] = await pickFiles();
    expect([...(await file.read())]).toEqual([4, 5]);
    expect([...(await takeTemporaryFile(uri))]).toEqual([4, 5]);
    expect(fetching).toHaveBeenCalledWith(uri);
});

test('cancelling picks nothing', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFiles()).toEqual([]);
});
