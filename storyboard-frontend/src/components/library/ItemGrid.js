import CataloguePicture from '../../stage/CataloguePicture.js';
import { shared } from '../../styles/theme.js';
import PictureGrid from '../PictureGrid.js';

const renderPicture = ({ fields }) => (
    <CataloguePicture objects={[fields]} framing={fields.kind === 'character' ? 'bust' : 'whole'} style={shared.fill} />
);

export default function ItemGrid({ items, onPlace, ...grid }) {
    return (
        <PictureGrid items={items} renderPicture={renderPicture} onPick={({ fields }) => onPlace(fields)} {...grid} />
    );
}
