import { kindOfStyle } from './styles.js';
import { attributesOf, bodyElements, childrenNamed, textOfRuns } from './xmlParagraphs.js';

/** Versions spell one attribute as `sceneNumber`, `scene_number` or `scenenumber`. */
const looseAttributes = (element) =>
    new Map(
        Object.entries(attributesOf(element)).map(([name, value]) => [name.replace(/_/g, '').toLowerCase(), value]),
    );

export function* openScreenplayParagraphs(xml) {
    for (const { element, span } of bodyElements(xml, 'paragraphs')) {
        if (!element.para) continue;
        const own = looseAttributes(element);
        const style = looseAttributes(childrenNamed(element.para, 'style')[0]);
        const text = textOfRuns(element.para, 'text');
        const kind = kindOfStyle(style.get('basestylename') ?? style.get('basestyle') ?? style.get('name'), text);
        yield { kind, text, number: own.get('scenenumber') ?? own.get('number'), span };
    }
}
