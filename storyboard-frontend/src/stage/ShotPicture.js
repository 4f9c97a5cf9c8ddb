import { StyleSheet } from 'react-native';
import { palette } from '../styles/theme.js';
import { useSession } from '../utilities/projectHooks.js';
import { renderStill } from './stills.js';
import CachedPicture from './thumbnails/CachedPicture.js';
import { takeKey } from './thumbnails/pictureKey.js';

export const THUMBNAIL_WIDTH = 384;

/** A take's picture, `width` pixels wide, or an icon where there is no take. */
export default function ShotPicture({ take, width = THUMBNAIL_WIDTH, fit = 'contain', isComing, style }) {
    const session = useSession();
    return (
        <CachedPicture
            pictureKey={take && `${takeKey(take)}-${width}`}
            draw={async () => (await renderStill(take, { width, session })).bytes}
            fit={fit}
            isComing={isComing}
            emptyIcon="movie-open-outline"
            style={[styles.surround, style]}
        />
    );
}

const styles = StyleSheet.create({
    surround: { backgroundColor: palette.stage },
});
