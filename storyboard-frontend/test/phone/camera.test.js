import { act, fireEvent, screen } from '@testing-library/react-native';
import { changeScene } from 'storyboard-core/project/sceneEdits.js';
import { shotsOf } from 'storyboard-core/project/selectors.js';
import { library } from '../../src/storage/library.js';
import { createProject, renderScreen } from './harness/renderScreen.js';

// The phone's own action sheet cannot be pressed here.
const mockShowMenu = jest.fn();
jest.mock('../../src/utilities/useMenu.js', () => () => mockShowMenu);

const press = async (label) => {
    const [control] = await screen.findAllByLabelText(label);
    await act(async () => fireEvent.press(control));
};

test('the camera is framed, focused and given a move from its panels', async () => {
    await renderScreen('SetEditor', await createProject());
    for (const label of ['Frame', 'Medium close-up', 'Camera', 'Operate', 'Roll left']) await press(label);
    expect(screen.getByText(/^Medium close-up · subject at/)).toBeTruthy();
    await press('Focus');
    expect(screen.getByText(/^Sharp from/)).toBeTruthy();
    for (const label of ['Move', 'Pan left']) await press(label);
    expect(screen.getByLabelText('Preview')).toBeEnabled();
});

test('reordering exported shots waits for a yes', async () => {
    const ids = await createProject();
    const session = await library.open(ids.projectId);
    session.edit('Export', (tx) => changeScene(tx, ids.sceneId, { exportedAt: 1 }));
    await renderScreen('SetEditor', { ...ids, shotId: ids.shotIds[0] });
    const firstShotId = () => shotsOf(session.store.getState().parts, ids.sceneId)[0].id;

    await press('Shot menu');
    const [, items] = mockShowMenu.mock.lastCall;
    await act(async () => void items.find((item) => item.label === 'Move later').onPress());
    expect(screen.getByText('Renumber exported shots?')).toBeTruthy();
    expect(firstShotId()).toBe(ids.shotIds[0]);
    await press('Renumber');
    expect(firstShotId()).toBe(ids.shotIds[1]);
    await act(async () => session.close());
});
