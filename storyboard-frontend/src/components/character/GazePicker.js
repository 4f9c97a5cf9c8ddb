import { isArchitecture } from 'storyboard-core/set/footprint.js';
import CataloguePicture from '../../stage/CataloguePicture.js';
import { shared } from '../../styles/theme.js';
import PictureGrid from '../PictureGrid.js';
import IconTile from './IconTile.js';
import Portrait from './Portrait.js';

const AHEAD = { id: 'ahead', name: 'Straight ahead', icon: 'arrow-up' };
const CAMERA = { id: 'camera', name: 'Camera', icon: 'video-outline' };

/** People first, then things, each nearest first. */
function targetsAround({ id, position: [x, , z] }, objects) {
    const distance = ({ position }) => Math.hypot(position[0] - x, position[2] - z);
    const isThing = ({ kind }) => Number(kind !== 'character');
    return objects
        .filter((object) => object.id !== id && !isArchitecture(object))
        .sort((a, b) => isThing(a) - isThing(b) || distance(a) - distance(b));
}

function pictureOf({ icon, kind, look, assetId, asset, color, lightType }) {
    if (look) return <Portrait look={look} style={shared.fill} />;
    if (icon) return <IconTile icon={icon} />;
    return <CataloguePicture objects={[{ kind, assetId, asset, color, lightType }]} style={shared.fill} />;
}

export default function GazePicker({ subject: { character, take, change } }) {
    const targets = [AHEAD, CAMERA, ...targetsAround(character, take.objects)];
    return (
        <PictureGrid
            items={targets}
            chosenId={(targets.find(({ id }) => id === character.lookAt) ?? AHEAD).id}
            renderPicture={pictureOf}
            onPick={(target) => change('Change gaze', { lookAt: target === AHEAD ? null : target.id })}
        />
    );
}
