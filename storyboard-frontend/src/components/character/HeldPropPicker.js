import { useState } from 'react';
import { PROPS } from 'storyboard-core/catalogue/props.js';
import { heldIn, holdProp } from 'storyboard-core/project/characterEdits.js';
import CataloguePicture from '../../stage/CataloguePicture.js';
import { shared } from '../../styles/theme.js';
import PictureGrid from '../PictureGrid.js';
import ChipBar from './ChipBar.js';
import IconTile from './IconTile.js';

const HANDS = [
    { value: 'right', label: 'Right hand' },
    { value: 'left', label: 'Left hand' },
];
const NOTHING = { id: 'nothing', name: 'Nothing' };
const HOLDABLE = PROPS.filter(({ grip }) => grip);

function sceneFirst({ objects }) {
    const inScene = new Set(objects.map(({ assetId }) => assetId));
    return [NOTHING, ...HOLDABLE.filter(({ id }) => inScene.has(id)), ...HOLDABLE.filter(({ id }) => !inScene.has(id))];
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
    const [props] = useState(() => sceneFirst(take));

    function hold(prop) {
        const assetId = prop === NOTHING ? undefined : prop.id;
        const label = assetId ? `Hold ${prop.name.toLowerCase()}` : 'Empty hand';
        editScene(label, (tx, cursor) => holdProp(tx, cursor, { characterId: character.id, hand, assetId }));
    }

    return (
        <>
            <ChipBar label="Hand" options={HANDS} value={hand} onChange={setHand} />
            <PictureGrid
                items={props}
                chosenId={heldIn(take, character.id, hand)?.assetId ?? NOTHING.id}
                renderPicture={pictureOf}
                onPick={hold}
            />
        </>
    );
}
