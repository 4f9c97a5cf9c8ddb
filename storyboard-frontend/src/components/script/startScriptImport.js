import { create } from 'zustand';
import { showingErrors } from '../../utilities/messages.js';
import { pickFiles } from '../../utilities/pickFile.js';
import { passPaywall } from '../../utilities/plan.js';

/** The file on its way to the import screen. It cannot travel in a route's parameters. */
export const usePickedScript = create(() => ({ file: null }));

/** Opens the picker, then the import screen. Call it straight from a tap. `params` may name a `projectId`. */
export const startScriptImport = showingErrors(async (navigation, params) => {
    const openImport = () => navigation.navigate('ScriptImport', params);
    if (!params?.projectId && !passPaywall({ action: 'addProject' }, null, openImport)) return;
    const [file = null] = await pickFiles();
    usePickedScript.setState({ file });
    openImport();
});
