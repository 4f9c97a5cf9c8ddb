import { scenesOf, shotsOf } from 'storyboard-core/project/selectors.js';
import { shotTake } from 'storyboard-core/project/take.js';
import { useStore } from 'zustand';
import { library } from '../storage/library.js';
import { THUMBNAIL_WIDTH } from './ShotPicture.js';
import { renderStill } from './stills.js';
import CachedPicture from './thumbnails/CachedPicture.js';
import { keyOf } from './thumbnails/pictureKey.js';

async function drawCover(projectId) {
    const session = await library.open(projectId);
    try {
        const { parts, shotCounts } = session.store.getState();
        const scene = scenesOf(parts).find(({ id }) => shotCounts[id] > 0);
        if (!scene) return null;
        const firstTake = (loaded) => shotTake(loaded, scene.id, shotsOf(loaded, scene.id)[0].id);
        const take = await session.withScenes([scene.id], async (loaded) => firstTake(loaded));
        return (await renderStill(take, { width: THUMBNAIL_WIDTH, session })).bytes;
    } finally {
        session.close();
    }
}

/** A project's first shot. The project is opened for it only if it has changed since its cover was drawn. */
export default function ProjectCover({ projectId, style }) {
    const project = useStore(library.store, ({ projects }) => projects.find(({ id }) => id === projectId));
    return (
        <CachedPicture
            pictureKey={project?.sceneCount ? keyOf([projectId, project.updatedAt]) : null}
            draw={() => drawCover(projectId)}
            emptyIcon="movie-open-outline"
            style={style}
        />
    );
}
