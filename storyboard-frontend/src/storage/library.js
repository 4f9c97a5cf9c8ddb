import { AppState } from 'react-native';
import { deviceFiles } from './deviceFiles';
import ProjectLibrary from './ProjectLibrary.js';

export const library = new ProjectLibrary(deviceFiles);

library.load();

// A failure here is already on the screen, as the project's save status.
AppState.addEventListener('change', () => library.flush().catch(() => {}));
