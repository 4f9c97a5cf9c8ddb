import CataloguePicture from '../../stage/CataloguePicture.js';

/** A head-and-shoulders picture of a look. */
export default function Portrait({ look, style }) {
    return (
        <CataloguePicture
            objects={[{ kind: 'character', look, poseId: 'stand' }]}
            framing="bust"
            width={360}
            style={style}
        />
    );
}
