import Toast from 'react-native-toast-message';
import { showBusy, showError } from '../../src/utilities/messages.js';

jest.mock('react-native-toast-message', () => ({ show: jest.fn(), hide: jest.fn() }));
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test('quick work shows nothing, and slow work says so until it ends', () => {
    showBusy('Quick…')();
    const end = showBusy('Slow…');
    jest.runAllTimers();
    expect(Toast.show.mock.calls).toEqual([[expect.objectContaining({ text1: 'Slow…', autoHide: false })]]);
    expect(Toast.hide).not.toHaveBeenCalled();
    end();
    expect(Toast.hide).toHaveBeenCalledTimes(1);
});

test('the end of slow work leaves a later message showing', () => {
    const end = showBusy('Slow…');
    jest.runAllTimers();
    showError({ name: 'Refusal', message: 'This device is full.' });
    end();
    expect(Toast.hide).not.toHaveBeenCalled();
});
