import { StyleSheet } from 'react-native';
import { palette } from '../styles/theme.js';
import { useSession } from '../utilities/projectHooks.js';
import { catalogueTake } from './picture/catalogueTake.js';
import { renderStill } from './stills.js';
import CachedPicture from './thumbnails/CachedPicture.js';
import { keyOf } from './thumbnails/pictureKey.js';

/** Any objects on a light ground. `framing` is 'whole', 'above', 'bust' or 'face'; `width` is in pixels. */
export default function CataloguePicture({ objects, framing = 'whole', width = 216, ratio = 1, style }) {
    const session = useSession();
    const draw = async () =>
        (await renderStill(catalogueTake(objects, framing, ratio), { width, ratio, session })).bytes;
    return (
        <CachedPicture
            pictureKey={keyOf([objects, framing, width, ratio])}
            draw={draw}
            style={[styles.ground, style]}
        />
    );
}

const styles = StyleSheet.create({
    ground: { backgroundColor: palette.field },
});
