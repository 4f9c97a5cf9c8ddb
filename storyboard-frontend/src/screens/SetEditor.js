import Busy from '../components/Busy.js';
import { EditorContext } from '../components/editor/EditorContext.js';
import EditorWorkspace from '../components/editor/EditorWorkspace.js';
import useEditorState from '../components/editor/useEditorState.js';
import EmptyState from '../components/EmptyState.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { useLoadedScene, useProject } from '../utilities/projectHooks.js';

function LoadedEditor({ params }) {
    return (
        <EditorContext value={useEditorState(params)}>
            <EditorWorkspace />
        </EditorContext>
    );
}

export default function SetEditor({ route }) {
    const { sceneId } = route.params;
    const isLoaded = useLoadedScene(sceneId);
    const exists = useProject((parts) => Boolean(parts.index[sceneId]));
    if (isLoaded) return <LoadedEditor key={sceneId} params={route.params} />;
    return (
        <ScreenFrame title="Scene" dark={exists}>
            {exists ? (
                <Busy label="Opening the scene" />
            ) : (
                <EmptyState
                    icon="movie-off-outline"
                    title="This scene is no longer in the project"
                    message="Go back to choose another."
                />
            )}
        </ScreenFrame>
    );
}
