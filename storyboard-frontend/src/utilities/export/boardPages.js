import { boardPage } from 'storyboard-core/board/boardPage.js';
import { shotListPages } from 'storyboard-core/board/shotList.js';
import { countShots, inGroups, picturedShots, shotsOfJob } from './boardShots.js';

/** The board's pages, one at a time. `uriOf(bytes, mimeType)` makes a picture showable. */
export async function* boardPages(job, uriOf) {
    const pageCount = Math.ceil(countShots(job.session.store.getState(), job.scope) / job.perPage);
    let pageNumber = 0;
    for await (const shots of inGroups(picturedShots(job, 'jpeg'), job.perPage)) {
        const shown = shots.map((shot) => ({ ...shot, uri: uriOf(shot.picture.bytes, 'image/jpeg') }));
        yield boardPage(shown, { ...job, pageCount, pageNumber: ++pageNumber });
    }
}

export async function* listPages(job) {
    const allFacts = [];
    for await (const { facts } of shotsOfJob(job)) allFacts.push(facts);
    yield* shotListPages(allFacts, job);
}
