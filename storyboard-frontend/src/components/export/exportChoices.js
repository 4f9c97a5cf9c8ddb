import { SHOTS_PER_PAGE } from 'storyboard-core/board/boardPage.js';
import { USUAL_FIELDS } from 'storyboard-core/board/fields.js';
import { PAPERS } from 'storyboard-core/board/page.js';
import { rememberedStore } from '../../utilities/rememberedStore.js';

/** The choices of the last export, which the next one starts from. */
export const useExportChoices = rememberedStore('exportChoices', {
    product: 'board',
    perPage: 6,
    paper: 'a4',
    fields: USUAL_FIELDS,
});

export const PRODUCTS = [
    { value: 'board', label: 'Board' },
    { value: 'shotList', label: 'Shot list' },
];

export const LAYOUTS = SHOTS_PER_PAGE.map((value) => ({ value, label: `${value} per page` }));
export const PAPER_SIZES = Object.entries(PAPERS).map(([value, { label }]) => ({ value, label }));
