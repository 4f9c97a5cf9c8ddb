import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Modal, Text } from 'react-native';
import DialogHost from '../../src/components/DialogHost.js';
import { OverlayHost, hasOverlay } from '../../src/components/Overlay';
import PickerDialog from '../../src/components/project/PickerDialog.js';
import SliderField from '../../src/components/SliderField.js';
import { writeCacheFile } from '../../src/utilities/cacheFile.js';
import { askForm, askToConfirm } from '../../src/utilities/dialogs.js';

const inApp = (content) => (
    <>
        <OverlayHost>
            <Text>Screen</Text>
            {content}
        </OverlayHost>
        <DialogHost />
    </>
);

test('one dialog follows another with no Modal, hides the screen from a screen reader, and closes on Back', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    render(inApp());
    let answers;
    await act(async () => {
        const form = askForm({ title: 'Rename', fields: [{ name: 'title', label: 'Title' }] });
        answers = Promise.all([form, askToConfirm({ title: 'Renumber?', confirmLabel: 'Renumber' })]);
    });
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(screen.queryByText('Screen')).toBeNull();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Ferry');
    await act(async () => fireEvent.press(screen.getByLabelText('Save')));
    expect(screen.getByText('Renumber?')).toBeTruthy();

    const [, pressBack] = listen.mock.lastCall;
    await act(async () => expect(pressBack()).toBe(true));
    expect(await answers).toEqual([{ title: 'Ferry' }, false]);
    expect(hasOverlay()).toBe(false);
    expect(screen.getByText('Screen')).toBeTruthy();
});

test('a dialog that a screen renders can be searched, and goes with the screen', () => {
    const options = [...'ABCDEFGH'].map((letter) => ({ value: letter, label: `Scene ${letter}` }));
    const onPick = jest.fn();
    render(inApp(<PickerDialog title="Go to" options={options} onPick={onPick} onDismiss={() => {}} />));
    fireEvent.changeText(screen.getByLabelText('Search'), 'scene h');
    expect(screen.queryByText('Scene A')).toBeNull();
    fireEvent.press(screen.getByLabelText('Scene H'));
    expect(onPick).toHaveBeenCalledWith('H');
    screen.rerender(inApp());
    expect(screen.queryByText('Go to')).toBeNull();
});

test('a slider gives exact steps within its range, and keeps what a screen reader sets', () => {
    const [onPreview, onChange] = [jest.fn(), jest.fn()];
    render(<SliderField label="Length" value={0.2} min={0.1} max={0.6} step={0.1} {...{ onPreview, onChange }} />);
    const send = (name, value) =>
        fireEvent(screen.getByLabelText('Length'), `RNCSlider${name}`, { nativeEvent: { value: Math.fround(value) } });
    send('SlidingStart', 0.2);
    send('ValueChange', 0.3);
    send('SlidingComplete', 0.6);
    expect(onPreview.mock.calls).toEqual([[0.3]]);
    send('ValueChange', 0.5);
    expect(onChange.mock.calls).toEqual([[0.6], [0.5]]);
});

test('a shared file’s name has nothing that Android’s URI parser refuses', async () => {
    const { name } = await writeCacheFile({ name: 'Pilot [v2] ^ a|b.pdf', bytes: Uint8Array.of(1) });
    expect(name).toBe('Pilot (v2) - a-b.pdf');
});
