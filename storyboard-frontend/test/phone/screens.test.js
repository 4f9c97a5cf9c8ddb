import { readdirSync } from 'node:fs';
import path from 'node:path';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as sceneList from '../../src/components/project/SceneList.js';
import { createProject, renderScreen } from './harness/renderScreen.js';

const folder = path.resolve('src/screens');
const names = readdirSync(folder).map((file) => path.basename(file, '.js'));

let params;
beforeAll(async () => {
    params = await createProject();
});
afterEach(() => jest.restoreAllMocks());

test.each(names)('%s renders with labelled controls and no errors', async (name) => {
    const logError = jest.spyOn(console, 'error');
    await renderScreen(name, params);

    expect(screen.UNSAFE_getByType(require(path.join(folder, name)).default)).toBeTruthy();
    for (const control of screen.getAllByRole(/^(button|tab|checkbox|radio|switch)$/))
        expect(control).toHaveAccessibleName();
    expect(screen.queryByText('This project could not be opened')).toBeNull();
    expect(logError).not.toHaveBeenCalled();
});

test('a screen that throws says so, and can be tried again', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const fault = jest.spyOn(sceneList, 'default').mockImplementation(() => {
        throw new Error('No such scene');
    });
    await renderScreen('Project', params);
    expect(await screen.findByText('No such scene')).toBeTruthy();
    fault.mockRestore();
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
    expect(await screen.findByRole('button', { name: /^Scene 1:/ })).toBeTruthy();
});
