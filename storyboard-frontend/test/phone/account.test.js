import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { getItemAsync } from 'expo-secure-store';
import { io } from 'socket.io-client';
import { filePartOf } from '../../src/api/filePart';
import { http } from '../../src/api/http.js';
import { projectCalls } from '../../src/api/projectCalls.js';
import { keepSession } from '../../src/utilities/session.js';
import { renderScreen } from './harness/renderScreen.js';

jest.mock('expo-secure-store', () => {
    const keychain = new Map();
    return {
        getItemAsync: async (name) => keychain.get(name) ?? null,
        setItemAsync: async (name, value) => keychain.set(name, value),
        deleteItemAsync: async (name) => keychain.delete(name),
    };
});
jest.mock('socket.io-client', () => {
    const socket = {};
    for (const name of ['on', 'off', 'removeAllListeners', 'close']) socket[name] = () => socket;
    return { io: jest.fn(() => socket) };
});

const SERVER = 'https://films.example/board';
const PATIENCE = { timeout: 30_000 };
const ANSWERS = {
    'get /auth/provider': { provider: 'code' },
    'post /auth/provider': { token: 'secret', user: { id: 'ana', email: 'ana@example.com', isGuest: false } },
    'get /projects': { projects: [] },
};

const sent = [];
let status = 200;
http.defaults.adapter = async (config) => {
    sent.push(config);
    const data = ANSWERS[`${config.method} ${config.url}`] ?? {};
    const response = { status, data, config, headers: { 'content-type': 'application/json' } };
    if (status !== 200) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
};

// The handler's own promise is not returned: it may be waiting for a dialog's answer.
async function press(name) {
    fireEvent.press(await screen.findByRole('button', { name }, PATIENCE));
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
const keptSession = async () => JSON.parse(await getItemAsync('session'))?.state.session;

test('a phone asks nothing until sign-in, keeps its token in the keychain, and drops it on a 401', async () => {
    await renderScreen('Account');
    await press('Sign in');
    await press('Choose a server');
    expect(sent).toEqual([]);
    expect(io).not.toHaveBeenCalled();

    await type('Server address', `${SERVER}/`);
    await press('Save');
    await type('Email', 'ana@example.com');
    await press('Get a code');
    await type('Code', '12345678');
    await act(async () => fireEvent(screen.getByLabelText('Code'), 'submitEditing'));
    await waitFor(() => expect(io).toHaveBeenCalledTimes(1), PATIENCE);
    expect(await keptSession()).toMatchObject({ address: SERVER, token: 'secret' });
    expect(io).toHaveBeenCalledWith(
        'https://films.example',
        expect.objectContaining({ path: '/board/socket.io', auth: { token: 'secret' } }),
    );

    // A phone sends an asset from its path, and never reads it into a Blob.
    const append = jest.spyOn(FormData.prototype, 'append');
    await projectCalls(http, filePartOf).uploadAsset({ projectId: 'id', hash: 'hash', uri: 'file:///assets/hash' });
    expect(append).toHaveBeenCalledWith('file', expect.objectContaining({ uri: 'file:///assets/hash' }));

    status = 401;
    await act(() => expect(http.get('/me')).rejects.toMatchObject({ status: 401 }));
    expect(await screen.findByText(/Your sign-in has ended/, {}, PATIENCE)).toBeTruthy();
    expect(await keptSession()).toBeNull();
});

test('a sign-out that the server missed is sent again at the next launch, and then no more', async () => {
    const signOuts = () => sent.filter(({ url }) => url === '/auth/signout');
    status = 503;
    await keepSession({ address: SERVER, ...ANSWERS['post /auth/provider'] });
    await renderScreen('Account');
    await press('Sign out');
    await screen.findByText('Sign out?');
    await press('Sign out');
    await waitFor(() => expect(signOuts()).toHaveLength(1), PATIENCE);
    expect(await keptSession()).toBeNull();

    status = 200;
    screen.unmount();
    await renderScreen('Account');
    await waitFor(async () => expect(await getItemAsync('endedSessions')).not.toContain('secret'), PATIENCE);
    expect(signOuts().map(({ headers }) => headers.Authorization)).toEqual(['Bearer secret', 'Bearer secret']);
});
