import { act, render, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_LOOK, newCharacter } from 'storyboard-core/catalogue/figures.js';
import { addObject } from 'storyboard-core/project/objectEdits.js';
import { addScene } from 'storyboard-core/project/sceneEdits.js';
import { newShot } from 'storyboard-core/project/setupEdits.js';
import App from '../../../App.js';
import { library } from '../../../src/storage/library.js';
import { navigatorRef } from '../../../src/utilities/navigator.js';

const PATIENCE = { timeout: 30_000 };

/** Saves a project of one scene, with a character and two shots. Returns the ids that screens take as params. */
export async function createProject(title = 'Night Ferry') {
    const projectId = await library.create({ title, storage: 'local' });
    const session = await library.open(projectId);
    const { id: sceneId } = session.edit('Add scene', (tx) => addScene(tx, { heading: 'INT. CABIN - NIGHT' }));
    const ids = await session.withScenes([sceneId], async () =>
        session.edit('Block scene', (tx) => {
            const cursor = { sceneId, personId: session.personId, shotId: null };
            const object = addObject(tx, cursor, newCharacter({ name: 'MARA', look: DEFAULT_LOOK }));
            const first = newShot(tx, cursor);
            const second = newShot(tx, { ...cursor, shotId: first.id });
            return { objectId: object.id, shotId: first.id, shotIds: [first.id, second.id] };
        }),
    );
    await session.close();
    return { projectId, sceneId, ...ids };
}

/** Starts the real app, with all its providers, and opens one screen. Query it through Testing Library's `screen`. */
export async function renderScreen(name, params) {
    render(<App />);
    await waitFor(() => expect(navigatorRef.isReady()).toBe(true), PATIENCE);
    await act(async () => navigatorRef.navigate(name, params));
    await waitFor(() => expect(screen.queryByLabelText('Opening the project')).toBeNull(), PATIENCE);
}
