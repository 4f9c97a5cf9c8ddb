import { SHAPES } from 'storyboard-core/catalogue/props.js';
import CharactersTab from './CharactersTab.js';
import GenerateTab from './GenerateTab.js';
import ImagesTab from './ImagesTab.js';
import ItemGrid from './ItemGrid.js';
import { LIGHT_ITEMS, propItem } from './items.js';
import ModelsTab from './ModelsTab.js';
import PropsTab from './PropsTab.js';
import SetsTab from './SetsTab.js';

/** Each `Tab` is given `onPlace(objectFields)` and its own `props`. */
export const LIBRARY_TABS = [
    { value: 'props', label: 'Props', Tab: PropsTab },
    { value: 'characters', label: 'Characters', Tab: CharactersTab },
    { value: 'sets', label: 'Sets', Tab: SetsTab },
    { value: 'lights', label: 'Lights', Tab: ItemGrid, props: { items: LIGHT_ITEMS } },
    { value: 'shapes', label: 'Shapes', Tab: ItemGrid, props: { items: SHAPES.map(propItem) } },
    { value: 'images', label: 'Images', Tab: ImagesTab },
    { value: 'models', label: 'Models', Tab: ModelsTab },
    { value: 'generate', label: 'Generate', Tab: GenerateTab },
];
