import { castOf } from 'storyboard-core/project/selectors.js';
import { sceneCasts } from 'storyboard-core/screenplay/sceneSearch.js';
import { useProject } from '../../utilities/projectHooks.js';
import { useEditor } from '../editor/EditorContext.js';
import ItemGrid from './ItemGrid.js';
import { castItem, newcomerItems } from './items.js';

/** The scene's own characters come first, then new people, then the rest of the cast. */
export default function CharactersTab({ onPlace }) {
    const { sceneId, take } = useEditor();
    const cast = useProject(castOf);
    const speakers = useProject(sceneCasts).get(sceneId);
    const others = cast.filter((member) => !speakers.includes(member));
    const newcomers = newcomerItems([...take.objects, ...take.hiddenObjects]);
    return <ItemGrid items={[...speakers.map(castItem), ...newcomers, ...others.map(castItem)]} onPlace={onPlace} />;
}
