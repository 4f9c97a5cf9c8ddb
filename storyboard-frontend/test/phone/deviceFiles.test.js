import { File, Paths } from 'expo-file-system';
import { addScene } from 'storyboard-core/project/sceneEdits.js';
import { scenesOf } from 'storyboard-core/project/selectors.js';
import { deviceFiles } from '../../src/storage/deviceFiles';
import ProjectLibrary from '../../src/storage/ProjectLibrary.js';

afterEach(() => jest.restoreAllMocks());

test('edits and assets saved through expo-file-system are there at the next launch', async () => {
    const library = new ProjectLibrary(deviceFiles);
    const id = await library.create({ title: 'Film' });
    const session = await library.open(id);
    const hash = await session.putAsset(Uint8Array.of(1, 2, 3));
    for (const heading of ['INT. CAFÉ', 'EXT. QUAY']) {
        session.edit('Add scene', (tx) => addScene(tx, { heading }));
        await session.flush();
    }

    const relaunched = new ProjectLibrary(deviceFiles);
    const reopened = await relaunched.open(id);
    expect(scenesOf(reopened.store.getState().parts).map(({ heading }) => heading)).toEqual(['INT. CAFÉ', 'EXT. QUAY']);
    expect([...(await new File(await reopened.assetUri(hash)).bytes())]).toEqual([1, 2, 3]);
    await relaunched.erase(id);
    expect(await deviceFiles.list('projects')).toEqual([]);
});

test('a full disk is recognised in any language, and the handle is closed', async () => {
    const handle = {
        close: jest.fn(),
        writeBytes() {
            throw new Error('Le volume est plein');
        },
    };
    jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
    await expect(deviceFiles.append('journal/1.log', Uint8Array.of(1))).rejects.toThrow(/ENOSPC/);
    expect(handle.close).toHaveBeenCalled();
});
