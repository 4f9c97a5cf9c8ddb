import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { deviceFiles } from './deviceFiles';
import ProjectLibrary from './ProjectLibrary.js';
import SyncEngine from './sync/SyncEngine.js';

export const library = new ProjectLibrary(deviceFiles);
export const sync = new SyncEngine(library);

library.load();

// NetInfo would otherwise keep asking an outside host whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => isConnected && sync.refresh());

// Leaving the foreground is the last chance to write and send; coming back is the time to catch up.
AppState.addEventListener('change', () => {
    // A failure here is already on the screen, as the project's save status.
    library.flush().catch(() => {});
    sync.refresh();
});
