import { Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import { watchMotion } from '../../src/utilities/motion';

jest.mock('expo-sensors', () => ({ DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() } }));
jest.mock('expo-screen-orientation', () => {
    const { Orientation: values } = jest.requireActual('expo-screen-orientation');
    return {
        Orientation: values,
        getOrientationAsync: async () => values.LANDSCAPE_RIGHT,
        addOrientationChangeListener: jest.fn(() => ({ remove() {} })),
    };
});

test('a screen turned anticlockwise reads as a quarter turn, and half-filled events are passed over', async () => {
    const [remove, listener] = [jest.fn(), jest.fn()];
    DeviceMotion.addListener.mockReturnValue({ remove });
    const stop = watchMotion(listener);
    await Promise.resolve();
    const [[send]] = DeviceMotion.addListener.mock.calls;
    const rotation = { alpha: 0, beta: 0, gamma: -1.5 };
    const acceleration = { x: 0, y: 0, z: 0, timestamp: 12 };
    send({ orientation: 0 });
    // The two platforms give this same turn opposite signs.
    send({ rotation, acceleration, orientation: Platform.OS === 'ios' ? -90 : 90 });
    expect(listener.mock.calls).toEqual([[{ time: 12, attitude: rotation, screenAngle: Math.PI / 2, acceleration }]]);

    const [[turn]] = jest.requireMock('expo-screen-orientation').addOrientationChangeListener.mock.calls;
    turn({ orientationInfo: { orientation: Orientation.LANDSCAPE_LEFT } });
    send({ rotation, acceleration, orientation: Platform.OS === 'ios' ? 0 : -90 });
    expect(listener.mock.lastCall[0].screenAngle).toBe(-Math.PI / 2);
    stop();
    expect(remove).toHaveBeenCalled();
});
