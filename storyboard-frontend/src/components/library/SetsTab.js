import { SETS, objectsOfSet } from 'storyboard-core/catalogue/sets.js';
import { isPartOfSet, replaceSet } from 'storyboard-core/set/readyMade.js';
import CataloguePicture from '../../stage/CataloguePicture.js';
import { shared } from '../../styles/theme.js';
import { askToConfirm } from '../../utilities/dialogs.js';
import { useEditor } from '../editor/EditorContext.js';
import PictureGrid from '../PictureGrid.js';

const renderPicture = (set) => (
    <CataloguePicture objects={objectsOfSet(set, 'day')} framing="above" style={shared.fill} />
);

export default function SetsTab() {
    const { take, editScene, closePanel, showWholeSet } = useEditor();
    const choose = async (set) => {
        const question = {
            title: 'Replace this set?',
            message: `${set.name} takes the place of the scene’s props, walls and lights, in every shot. The actors stay.`,
            confirmLabel: 'Replace',
        };
        if (take.objects.some(isPartOfSet) && !(await askToConfirm(question))) return;
        if (!editScene(`Add ${set.name}`, (tx, cursor) => replaceSet(tx, cursor, take, set))) return;
        closePanel();
        showWholeSet();
    };
    return <PictureGrid items={SETS} tileWidth={110} renderPicture={renderPicture} onPick={choose} />;
}
