import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { BackHandler, Platform } from 'react-native';
import { renderScreen } from './harness/renderScreen.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PATIENCE = { timeout: 30_000 };
const SCRIPT = `<FinalDraft><Content>
<Paragraph Type="Scene Heading"><Text>INT. CAFÉ - DAY</Text></Paragraph>
<Paragraph Type="Scene Heading"><Text>EXT. LANE - NIGHT</Text></Paragraph>
</Content></FinalDraft>`;

async function press(label) {
    const control = await screen.findByLabelText(label, {}, PATIENCE);
    await act(async () => fireEvent.press(control));
}

test('a script picked on the phone becomes a project whose scenes can be reordered', async () => {
    const file = new File(Paths.cache, 'Lane.fdx');
    file.create();
    file.write(Buffer.from(SCRIPT));
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'Lane.fdx', uri: file.uri }] });
    await renderScreen('ScriptImport');
    await press('Choose file');
    await press('Confirm');
    await press('Reorder');
    const handle = screen.getByLabelText('Place of scene 1');
    await act(async () => fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));
    expect(await screen.findByLabelText('Scene 2: INT. CAFÉ - DAY, No shots')).toBeTruthy();
}, 90_000);

if (Platform.OS === 'android')
    test('Android’s back button asks before it discards a pasted script', async () => {
        const listen = jest.spyOn(BackHandler, 'addEventListener');
        await renderScreen('ScriptImport');
        await press('Paste script text');
        fireEvent.changeText(screen.getByLabelText('Script text'), 'INT. MILL - DAY');
        const [, pressBack] = listen.mock.lastCall;
        await act(async () => expect(pressBack()).toBe(true));
        expect(screen.getByText('Discard the pasted text?')).toBeTruthy();
    });
