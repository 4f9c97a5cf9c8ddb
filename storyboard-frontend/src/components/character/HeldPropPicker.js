import { useState } from 'react';
import { PROPS, searchProps } from 'storyboard-core/catalogue/props.js';
import { heldIn, holdProp } from 'storyboard-core/project/characterEdits.js';
import CataloguePicture from '../../stage/CataloguePicture.js';
import { shared } from '../../styles/theme.js';
import PictureGrid from '../PictureGrid.js';
import SearchField from '../SearchField.js';
import ChipBar from './ChipBar.js';
import IconTile from './IconTile.js';

const HANDS = [
    { value: 'right', label: 'Right' },
    { value: 'left', label: 'Left' },
];
const NOTHING = { id: 'nothing', name: 'Nothing' };
const OFTEN_HELD = [
    'cup',
    'phone',
    'drinking-glass',
    'bottle',
    'book',
    'papers',
    'pistol',
    'knife',
    'sword',
    'flashlight',
];

const holdable = (props) => props.filter(({ grip }) => grip);

/** What the scene already has comes first, then what scripts most often put in a hand. */
function likeliestFirst({ objects }) {
    const inScene = new Set(objects.map(({ assetId }) => assetId));
    const likelihood = ({ id }) => 2 * inScene.has(id) + OFTEN_HELD.includes(id);
    return holdable(PROPS).sort((a, b) => likelihood(b) - likelihood(a));
}

const pictureOf = (prop) =>
    prop === NOTHING ? (
        <IconTile icon="hand-back-right-outline" />
    ) : (
        <CataloguePicture objects={[{ kind: 'prop', assetId: prop.id }]} style={shared.fill} />
    );

export default function HeldPropPicker({ subject: { character, take, editScene } }) {
    const [hand, setHand] = useState('right');
    // Ordered once, so that tiles do not move under the finger as props come and go.
    const [props] = useState(() => likeliestFirst(take));
    const [query, setQuery] = useState('');

    function hold(prop) {
        const assetId = prop === NOTHING ? undefined : prop.id;
        const label = assetId ? `Hold ${prop.name.toLowerCase()}` : 'Empty hand';
        editScene(label, (tx, cursor) => holdProp(tx, cursor, { characterId: character.id, hand, assetId }));
    }

    return (
        <>
            <ChipBar label="Hand" options={HANDS} value={hand} onChange={setHand}>
                <SearchField label="Search" value={query} onChange={setQuery} style={shared.fill} />
            </ChipBar>
            <PictureGrid
                items={[NOTHING, ...(query.trim() ? holdable(searchProps(query)) : props)]}
                chosenId={heldIn(take, character.id, hand)?.assetId ?? NOTHING.id}
                renderPicture={pictureOf}
                onPick={hold}
            />
        </>
    );
}
