import { hkdfSync, randomUUID } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';
import * as hosts from '../../repository/fileHostRepository.js';
import { retryMirrorNow } from '../../repository/mirrorRepository.js';
import { ownedProjects } from '../../repository/projectRepository.js';
import { problems } from '../problems.js';
import { requireAccount } from '../rights.js';
import { openWebDav, reasonOf } from './webDav.js';

const OWN_FOLDER = '/3D Storyboard';
// Within the app's patience.
const TRIAL_MS = 8000;

const LINK_FAILURES = {
    private: 'That address is on a private network. The server’s operator has to allow it first.',
    full: 'That file host is full.',
    refused: 'That file host refused. Check the address, the user name and the password.',
    down: 'No WebDAV server answered at that address.',
};

export function createFileHostService({ db, settings, log, secretKey, notifier, createLimit }) {
    const key = new Uint8Array(hkdfSync('sha256', secretKey, '', 'file host credentials', 32));
    const limitTrials = createLimit('fileHosts', { times: settings.SIGN_INS_PER_MINUTE, seconds: 60 });
    const { FILE_HOST_URL: url, FILE_HOST_USERNAME: username, FILE_HOST_PASSWORD: password } = settings;

    const seal = (userId, host) =>
        new EncryptJWT({ host }).setSubject(userId).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(key);

    async function unseal(userId, sealed) {
        try {
            return (await jwtDecrypt(sealed, key, { subject: userId })).payload.host;
        } catch {
            log.warn({ userId }, 'A file host was linked under another SECRET_KEY, and must be linked again');
            return null;
        }
    }

    /** Where this person's projects go, with `root` as their folder there, or null. */
    async function hostOf(userId) {
        const sealed = await hosts.findSealedHost(db, userId);
        if (!sealed) return url ? { url, username, password, root: `/${userId}`, isDefault: true } : null;
        const own = await unseal(userId, sealed);
        return own && { ...own, root: OWN_FOLDER };
    }

    async function describe(user) {
        const host = await hostOf(user.id);
        const linked = host && !host.isDefault ? { url: host.url, username: host.username } : null;
        return { linked, hasDefault: Boolean(url) };
    }

    async function tryWriting(host) {
        const dav = openWebDav(host, settings, AbortSignal.timeout(TRIAL_MS));
        const name = `trial-${randomUUID()}`;
        try {
            await dav.enter(OWN_FOLDER);
            await dav.write(`${OWN_FOLDER}/${name}`, name);
            if (!(await dav.list(OWN_FOLDER))?.includes(name)) throw new Error('The file was not kept');
            await dav.remove(`${OWN_FOLDER}/${name}`);
        } catch (error) {
            throw problems.hostUnusable(reasonOf(error), LINK_FAILURES[reasonOf(error)]);
        }
    }

    async function hostChanged(user) {
        for (const { id, storage } of await ownedProjects(db, user.id)) {
            if (storage === 'filehost') await retryMirrorNow(db, id, Date.now());
        }
        notifier.listChanged([user.id]);
        return describe(user);
    }

    return {
        hostOf,
        describe,

        /** A host is linked only once a file has been written to it. */
        async link(user, host) {
            requireAccount(user);
            await limitTrials(user.id);
            await tryWriting(host);
            await hosts.saveSealedHost(db, user.id, await seal(user.id, host));
            return hostChanged(user);
        },

        async unlink(user) {
            await hosts.deleteHost(db, user.id);
            return hostChanged(user);
        },
    };
}
