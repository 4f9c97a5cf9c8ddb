import OpenProject from '../components/OpenProject.js';
import ScriptChooser from '../components/script/ScriptChooser.js';

/** With a `projectId` the script is added to that project, or revises its script. Without, it makes a new one. */
export default function ScriptImport({ route }) {
    const projectId = route.params?.projectId;
    if (!projectId) return <ScriptChooser />;
    return (
        <OpenProject projectId={projectId}>
            <ScriptChooser />
        </OpenProject>
    );
}
