import { INDEX } from 'storyboard-core/project/ids.js';
import { scenesOf } from 'storyboard-core/project/selectors.js';
import ProjectLibrary from '../../storyboard-frontend/src/storage/ProjectLibrary.js';
import SyncEngine from '../../storyboard-frontend/src/storage/sync/SyncEngine.js';
import { memoryFiles } from '../../storyboard-frontend/test/support/memoryFiles.js';

/** The app's own saving and sync on a phone-like disk. It syncs only when told to. */
export default class Device {
    constructor(disk) {
        this.files = memoryFiles(disk);
        this.library = new ProjectLibrary(this.files);
        this.sync = new SyncEngine(this.library, () => {});
    }

    static async start(account, disk) {
        const device = new Device(disk);
        await device.library.load();
        if (account) await device.sync.connect(account);
        return device;
    }

    get projects() {
        return this.library.store.getState().projects;
    }

    /** Cuts the power, and starts again on what reached the disk. */
    restart(account) {
        this.files.isKilled = true;
        this.sync.disconnect();
        return Device.start(account, this.files.disk);
    }

    /** Every record of a project that a person can reach, by id. */
    async records(projectId) {
        const replica = this.library.replicas.get(projectId);
        const { records } = await replica.readPart(INDEX);
        const all = { ...records };
        for (const { id, type } of Object.values(records)) {
            if (type === 'scene') Object.assign(all, (await replica.readPart(id)).records);
        }
        return all;
    }

    /** Runs one edit with every scene loaded. */
    async edit(projectId, recipe) {
        const session = await this.library.open(projectId);
        const sceneIds = scenesOf(session.store.getState().parts).map(({ id }) => id);
        const result = await session.withScenes(sceneIds, () => session.edit('Edit', recipe));
        await session.flush();
        session.close();
        return result;
    }
}
