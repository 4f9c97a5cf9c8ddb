import { useCallback, useMemo, useState } from 'react';
import { takeAt } from 'storyboard-core/camera/move.js';
import { applyChange, asEndOfMove, setPiecesMovedBy } from 'storyboard-core/set/changes.js';
import { useCanEdit, useEdit } from '../../utilities/projectHooks.js';
import { shotCommands } from './shotCommands.js';
import useLiveTake from './useLiveTake.js';

const CAMERA_PANELS = ['camera', 'framing', 'style'];

const NOTHING = [];

const INITIAL_VIEW = {
    stage: null,
    mode: 'free',
    // The view that the inset swaps back to.
    setViewMode: 'free',
    panel: null,
    panelProps: null,
    cameraTab: 'lens',
    selectedIds: [],
    isSelectingSeveral: false,
    // 'room', 'wall', 'door' or 'window' while one is being drawn.
    tool: null,
    // `{ prompt, answer }` while the next tap is to choose an object.
    question: null,
    // `{ shotId }` while the end of that shot's move is being set.
    endOf: null,
    // `{ earlier, isPaint }` just after set pieces were changed in every shot: how they were before.
    setChange: null,
    // Counts the times that the view has been asked to take in the whole set.
    fitRequests: 0,
};

const inMode = (mode) => ({ mode, tool: null, ...(mode !== 'camera' && { setViewMode: mode }) });

function useViewState(firstMode) {
    const [view, setView] = useState({ ...INITIAL_VIEW, ...(firstMode && inMode(firstMode)) });
    const commands = useMemo(() => {
        const change = (changes) => setView((current) => ({ ...current, ...changes }));
        return {
            changeView: change,
            setStage: (stage) => change({ stage }),
            setMode: (mode) =>
                setView((current) => {
                    // A frame is looked at clean, unless a sheet is working on what is selected.
                    const letsGo = mode === 'camera' && !current.panel;
                    return {
                        ...current,
                        ...inMode(mode),
                        ...(letsGo && { selectedIds: [], isSelectingSeveral: false }),
                    };
                }),
            openPanel: (panel, panelProps) =>
                change({ panel, panelProps, tool: null, ...(CAMERA_PANELS.includes(panel) && inMode('camera')) }),
            showWholeSet: () => setView((current) => ({ ...current, fitRequests: current.fitRequests + 1 })),
            closePanel: () => change({ panel: null }),
            select: (ids) => change({ selectedIds: ids, ...(!ids.length && { isSelectingSeveral: false }) }),
            setTool: (tool) => change({ ...inMode('top'), tool, panel: null, selectedIds: [] }),
            pickObject: (prompt) =>
                new Promise((resolve) => {
                    const answer = (objectId) => {
                        change({ question: null });
                        resolve(objectId);
                    };
                    change({ question: { prompt, answer } });
                }),
        };
    }, []);
    return [view, commands];
}

/** The value of EditorContext. It changes with the project and the controls, never with a moving finger. */
export default function useEditorState(params) {
    const { projectId, sceneId } = params;
    const live = useLiveTake(sceneId, params.shotId, params);
    const [view, viewCommands] = useViewState(
        // An empty scene opens on the set, where its first steps are offered.
        live.take.shotId && ['top', 'camera'].find((mode) => mode === params.view),
    );
    const canEdit = useCanEdit();
    const edit = useEdit();
    const { take, cursor, setShotId } = live;
    const { stage, selectedIds } = view;
    const { changeView } = viewCommands;

    const moveEnd = view.endOf?.shotId === take.shotId;
    const shownTake = useMemo(() => (moveEnd ? takeAt(take, 1) : take), [take, moveEnd]);
    const selected = useMemo(
        () => selectedIds.map((id) => shownTake.objects.find((object) => object.id === id)).filter(Boolean),
        [shownTake, selectedIds],
    );

    const editScene = useCallback(
        (label, recipe, options) => {
            const outcome = edit(label, (tx) => recipe(tx, cursor), { sceneId, ...options });
            stage?.preview(null);
            setShotId(cursor.shotId);
            changeView({ setChange: null });
            return outcome;
        },
        [edit, cursor, sceneId, stage, setShotId, changeView],
    );

    return useMemo(() => {
        /** Stores a `{ camera, objects }` change, in the form that `stage.preview` takes. */
        function commitChange(label, change) {
            const stored = moveEnd ? asEndOfMove(take, change) : change;
            const earlier = setPiecesMovedBy(take, stored);
            const outcome = editScene(label, (tx) => applyChange(tx, cursor, stored));
            if (outcome && earlier.length) changeView({ setChange: { earlier } });
            return outcome;
        }
        return {
            ...live,
            ...view,
            ...viewCommands,
            ...shotCommands({ ...live, canEdit, editScene }),
            projectId,
            sceneId,
            canEdit,
            hasChanges: Boolean(live.setup),
            shownTake,
            selected,
            // While a frame is being judged, nothing is drawn over it.
            highlighted: CAMERA_PANELS.includes(view.panel) && view.mode === 'camera' && !moveEnd ? NOTHING : selected,
            selection: selected.map(({ id }) => id),
            moveEnd,
            setMoveEnd: (isOn) => changeView({ endOf: isOn ? { shotId: take.shotId } : null }),
            editScene,
            commitChange,
        };
    }, [
        live,
        take,
        cursor,
        view,
        viewCommands,
        changeView,
        projectId,
        sceneId,
        canEdit,
        shownTake,
        selected,
        moveEnd,
        editScene,
    ]);
}
