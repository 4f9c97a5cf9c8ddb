import { LIMITS } from 'storyboard-core/project/limits.js';
import { readProjectFile } from 'storyboard-core/project/projectFile.js';
import { breathe } from '../../storage/breathe.js';
import { library } from '../../storage/library.js';
import { showingBusy } from '../../utilities/messages.js';
import { pickFiles } from '../../utilities/pickFile.js';
import { planAllows } from '../../utilities/plan.js';

const VIEW_ONLY = {
    isViewOnly: true,
    isExempt: true,
    notice: 'The free plan edits one project, so this one is open for viewing and export.',
};

/** Adds a picked project file as a new project, and resolves to its id, or to null if none was picked. */
export default async function openProjectFile() {
    const [file] = await pickFiles({ maxBytes: LIMITS.projectFileBytes, what: 'project file' });
    if (!file) return null;
    const meta = planAllows({ action: 'addProject' }) ? {} : VIEW_ONLY;
    return (await showingBusy('Opening the project file…', library.add(meta, readProjectFile(file, breathe)))).id;
}
