import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { objectsOf } from 'storyboard-core/project/selectors.js';
import { createStage } from '../../src/stage/createStage.js';
import { handlesFor } from '../../src/stage/gestures/handles.js';
import { sceneTake } from '../../src/stage/picture/catalogueTake.js';
import { library } from '../../src/storage/library.js';
import { ROOM, lookingAt } from '../support/stagedRoom.js';
import { createProject, renderScreen } from './harness/renderScreen.js';

const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 560 } } };

async function openEditor() {
    const ids = await createProject();
    await renderScreen('SetEditor', ids);
    const viewport = await screen.findByTestId('viewport');
    const measured = viewport.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
    await act(async () => measured.forEach(({ props }) => props.onLayout(LAYOUT)));
    return { ...ids, session: await library.open(ids.projectId) };
}

function dragOnStage(from, to) {
    const at = ([x, y]) => ({ x, y, translationX: x - from[0], translationY: y - from[1], numberOfPointers: 1 });
    const events = [
        { state: State.BEGAN, ...at(from) },
        { state: State.ACTIVE, ...at(from) },
        { state: State.ACTIVE, ...at(to) },
        { state: State.END, ...at(to) },
    ];
    return act(async () => fireGestureHandler(getByGestureTestId('stage-drag'), events));
}

const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));

test('a drag in the plan draws a room as one edit, and one in the camera view changes the setup', async () => {
    const { session, sceneId } = await openEditor();
    await press('Top');
    await press('Room');
    await dragOnStage([80, 120], [320, 360]);
    const { parts, undoLabel } = session.store.getState();
    expect(objectsOf(parts, sceneId).filter(({ kind }) => kind === 'wall')).toHaveLength(4);
    expect(undoLabel).toBe('Add room');

    await press('Camera view');
    await dragOnStage([100, 280], [160, 280]);
    expect(screen.getByLabelText('Update 1A')).toBeTruthy();
});

test('the keyboard takes its room from the bars, not from the open panel', async () => {
    await openEditor();
    await press('Add');
    const keyboard = (move) => {
        const event = { duration: 0, endCoordinates: { screenY: 500, height: 340 } };
        return act(async () => ['Will', 'Did'].forEach((at) => DeviceEventEmitter.emit(`keyboard${at}${move}`, event)));
    };
    await keyboard('Show');
    expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
    await keyboard('Hide');
    expect(screen.getByRole('button', { name: 'Add' })).toBeTruthy();
});

test('a handle keeps clear of the actors, the end mark and the inset', () => {
    const anna = { ...ROOM.at(-1), rotation: [0, 0, 0], endMark: { position: [0.8, 0, 1.5], rotation: [0, 0, 0] } };
    const stage = createStage(sceneTake({ objects: [anna], camera: lookingAt([0.8, 1.5, 1.6], anna.position) }));
    stage.setSize({ width: 390, height: 600 });
    const gap = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);
    const spotsIn = (mode, selected, inset = {}) => {
        stage.setView({ mode, target: [0, 1, 0], distance: 10, yaw: 0, pitch: 0.5 });
        return handlesFor({ selected, mode, inset, canEdit: true }).map(({ locate }) => locate(stage));
    };
    expect(gap(spotsIn('top', [])[1], stage.project(anna.position))).toBeGreaterThan(35);
    for (const mode of ['top', 'free']) {
        const [flag, ...others] = spotsIn(mode, [anna]).reverse();
        for (const spot of others) expect(gap(spot, flag)).toBeGreaterThan(35);
    }
    const still = { ...anna, endMark: null };
    expect(spotsIn('free', [still], { x: 230, y: 8, width: 152, height: 400 })).not.toContain(null);
});

test('a viewer can look at the set, and is offered nothing that changes it', async () => {
    const { session } = await openEditor();
    await act(async () => session.store.setState({ role: 'view' }));
    const { parts } = session.store.getState();
    await press('Top');
    expect(screen.getByText('View only')).toBeTruthy();
    expect(screen.getByText('MARA')).toBeTruthy();
    for (const label of ['New shot', 'Add', 'Undo', 'Room', 'Move camera handle']) {
        expect(screen.queryByLabelText(label)).toBeNull();
    }
    await press('Camera view');
    await dragOnStage([100, 280], [160, 280]);
    expect(session.store.getState().parts).toBe(parts);
});
