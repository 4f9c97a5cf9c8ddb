import { boardPage } from 'storyboard-core/board/boardPage.js';
import { shotListPages } from 'storyboard-core/board/shotList.js';
import { countShots, inGroups, picturedShots, shotsOfJob } from './boardShots.js';

/** The board's pages, one at a time. */
export async function* boardPages(job) {
    const pageCount = Math.ceil(countShots(job.session.store.getState(), job.scope) / job.perPage);
    let pageNumber = 0;
    for await (const shots of inGroups(picturedShots(job, 'jpeg'), job.perPage)) {
        yield boardPage(shots, { ...job, pageCount, pageNumber: ++pageNumber });
    }
}

export async function* listPages(job) {
    const allFacts = [];
    for await (const { facts } of shotsOfJob(job)) allFacts.push(facts);
    yield* shotListPages(allFacts, job);
}
