import { shotListCsv } from 'storyboard-core/board/shotList.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { zipPieces } from 'storyboard-core/project/zipPieces.js';
import { counted } from 'storyboard-core/screenplay/words.js';
import { showMessage } from '../messages.js';
import { explainRefusedPermission } from '../permissions.js';
import { safeFileName } from '../safeFileName.js';
import { shareFile } from '../shareFile';
import { boardPages } from './boardPages.js';
import { ExportCancelled, countShots, picturedShots, stopIfCancelled } from './boardShots.js';
import { photoLibrary } from './photoLibrary';

const EXTENSIONS = { jpeg: 'jpg', png: 'png' };
// Past this, a zip's offsets would wrap round.
const MOST_ZIP_BYTES = 2 ** 32 - 1;

const shotCountOf = ({ session, scope }) => countShots(session.store.getState(), scope);

/** Padded, so that the files sort in the order of the film. */
function numbered(job, place, label) {
    const number = String(place).padStart(String(shotCountOf(job)).length, '0');
    return safeFileName(`${number} ${label}.${EXTENSIONS[job.format]}`);
}

async function* frameFiles(job) {
    let place = 0;
    for await (const { facts, bytes } of picturedShots(job, job.format)) {
        yield { name: numbered(job, ++place, facts.number), bytes, facts };
    }
}

async function* pageFiles(job) {
    let place = 0;
    for await (const page of boardPages(job)) {
        const bytes = await job.capturePage(page, job.format);
        stopIfCancelled(job);
        yield { name: numbered(job, ++place, job.title), bytes };
    }
}

// One frame with no data needs no page around it.
const pictureFiles = (job) => (job.perPage === 1 && !job.fields.length ? frameFiles(job) : pageFiles(job));

async function* asEntries(files) {
    for await (const { name, bytes } of files) yield { path: name, bytes, isPacked: true };
}

async function* withinZipLimit(pieces) {
    let length = 0;
    for await (const piece of pieces) {
        length += piece.length;
        if (length > MOST_ZIP_BYTES)
            throw new Refusal('A zip holds at most 4 GB. Choose JPEG, or export scene by scene.');
        yield piece;
    }
}

const shareZip = (name, entries) =>
    shareFile({ name: `${name}.zip`, mimeType: 'application/zip', pieces: withinZipLimit(zipPieces(entries)) });

/** A share sheet takes one file, so several pictures go as a zip. */
export async function sharePictures(job) {
    if (shotCountOf(job) > job.perPage) return shareZip(job.name, asEntries(pictureFiles(job)));
    const files = [];
    for await (const file of pictureFiles(job)) files.push(file);
    return shareFile({
        name: `${job.name}.${EXTENSIONS[job.format]}`,
        mimeType: `image/${job.format}`,
        bytes: files[0].bytes,
    });
}

export async function savePictures(job) {
    if (!(await photoLibrary.mayAdd())) {
        const message = '3D Storyboard may not add to your photos. Allow it in Settings, or use the share sheet.';
        await explainRefusedPermission({ title: 'Photo access is off', message });
        throw new ExportCancelled();
    }
    let count = 0;
    for await (const file of pictureFiles(job)) {
        await photoLibrary.add(file);
        count += 1;
    }
    showMessage(`Saved ${counted(count, 'picture')} to your photos`);
}

async function* productionEntries(job) {
    const rows = [];
    for await (const { name, bytes, facts } of frameFiles(job)) {
        rows.push({ ...facts, picture: name });
        yield { path: name, bytes, isPacked: true };
    }
    yield { path: 'shot-list.csv', bytes: new TextEncoder().encode(shotListCsv(rows, job.fields)) };
}

export const shareProductionZip = (job) => shareZip(`${job.name} - shot list`, productionEntries(job));
