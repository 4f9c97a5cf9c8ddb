import { readdirSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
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
