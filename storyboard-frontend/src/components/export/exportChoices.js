import { Platform } from 'react-native';
import { SHOTS_PER_PAGE } from 'storyboard-core/board/boardPage.js';
import { USUAL_FIELDS } from 'storyboard-core/board/fields.js';
import { PAPERS } from 'storyboard-core/board/page.js';
import { photoLibrary } from '../../utilities/export/photoLibrary';
import { rememberedStore } from '../../utilities/rememberedStore.js';

/** The choices of the last export, which the next one starts from. */
export const useExportChoices = rememberedStore('exportChoices', {
    target: 'share',
    format: 'pdf',
    perPage: 6,
    paper: 'a4',
    fields: USUAL_FIELDS,
});

const FORMAT_LABELS = { pdf: 'PDF', png: 'PNG', jpeg: 'JPEG', shotList: 'Shot list PDF' };

const formats = (...values) => values.map((value) => ({ value, label: FORMAT_LABELS[value] }));

export const TARGETS = [
    {
        value: 'share',
        label: Platform.OS === 'web' ? 'Print or download' : 'Share sheet',
        formats: formats('pdf', 'png', 'jpeg', 'shotList'),
    },
    photoLibrary && { value: 'photos', label: 'Photo library', formats: formats('jpeg', 'png') },
    {
        value: 'finalDraft',
        label: 'Final Draft file',
        hint: 'The script, with each scene’s frames under its heading.',
        formats: [],
    },
    {
        value: 'production',
        label: 'Production service',
        hint: 'A zip of a shot-list CSV and numbered pictures.',
        formats: formats('jpeg', 'png'),
    },
].filter(Boolean);

/** What there is to choose for a target and format. */
export function optionsFor(targetValue, format) {
    const target = TARGETS.find(({ value }) => value === targetValue);
    const isTable = targetValue === 'production' || format === 'shotList';
    const hasFields = targetValue !== 'finalDraft';
    return {
        ...target,
        isTable,
        hasFields,
        hasLayout: hasFields && !isTable,
        hasPaper: hasFields && targetValue !== 'production',
    };
}

export const LAYOUTS = SHOTS_PER_PAGE.map((value) => ({ value, label: String(value) }));
export const PAPER_SIZES = Object.entries(PAPERS).map(([value, { label }]) => ({ value, label }));
