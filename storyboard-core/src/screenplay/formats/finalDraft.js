import { sceneStartOf } from '../sceneBuilder.js';
import { kindOfStyle } from './styles.js';
import { attributesOf, bodyElements, childrenNamed, textOfRuns } from './xmlParagraphs.js';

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

/** For each `scriptIndex`, the `{ start, end }` offsets in `xml` of the paragraph that starts that scene. */
export const finalDraftSceneStarts = (xml) =>
    [...finalDraftParagraphs(xml)].filter(sceneStartOf).map(({ span }) => span);
