import Refusal from '../../project/Refusal.js';
import { sceneStartOf } from '../sceneBuilder.js';
import { kindOfStyle } from './styles.js';
import { attributesOf, bodyElements, childrenNamed, textOfRuns } from './xmlParagraphs.js';

const LONGEST_TITLE_PAGE = 100000;
const NOT_A_TITLE = /^(?:script title|title|untitled|(?:written )?by)$/i;

/** Notes, summaries and omitted scenes also nest paragraphs. Only dual dialogue is part of the script. */
function* paragraphsIn(element, span) {
    if (element.DualDialogue) {
        for (const child of element.DualDialogue) yield* paragraphsIn(child, span);
    } else if (element.Paragraph) {
        const { Type: style, Number: number } = attributesOf(element);
        const text = textOfRuns(element.Paragraph, 'Text');
        const duals = childrenNamed(element.Paragraph, 'DualDialogue');
        const isOmitted = childrenNamed(element.Paragraph, 'OmittedScene').length > 0;
        yield { kind: isOmitted ? 'skipped' : kindOfStyle(style, text), text, number, span };
        for (const dual of duals) yield* paragraphsIn(dual, span);
    }
}

export function* finalDraftParagraphs(xml) {
    for (const { element, span } of bodyElements(xml, 'Content')) yield* paragraphsIn(element, span);
}

/** The first centred line of the title page, unless it is still the template's. */
export function finalDraftTitle(xml) {
    const start = xml.indexOf('<TitlePage>');
    if (start < 0) return '';
    const titlePage = xml.slice(start, start + LONGEST_TITLE_PAGE);
    const [page] = /<Content>[^]*?<\/Content>/.exec(titlePage) ?? [];
    try {
        for (const { element } of page ? bodyElements(`<Page>${page}</Page>`, 'Content') : []) {
            const text =
                attributesOf(element).Alignment === 'Center' && textOfRuns(element.Paragraph ?? [], 'Text').trim();
            if (text) return NOT_A_TITLE.test(text) ? '' : text.replace(/^["“]|["”]$/g, '');
        }
    } catch (error) {
        // Damage is reported when the script itself is read.
        if (!(error instanceof Refusal)) throw error;
    }
    return '';
}

/** For each `scriptIndex`, the `{ start, end }` offsets in `xml` of the paragraph that starts that scene. */
export const finalDraftSceneStarts = (xml) =>
    [...finalDraftParagraphs(xml)].filter(sceneStartOf).map(({ span }) => span);
