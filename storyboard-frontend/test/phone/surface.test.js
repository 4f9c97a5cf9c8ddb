import { AppState, Platform } from 'react-native';
import { stageRenderer } from '../../src/stage/stageRenderer.js';

jest.mock('three', () => ({
    ...jest.requireActual('three'),
    WebGLRenderer: class {
        setSize() {}
        dispose() {}
    },
}));
jest.useFakeTimers();

function openRenderer() {
    const [drawFrame, requestFrame] = [jest.fn(), jest.fn()];
    const stage = { attach: () => ({ drawFrame, detach() {} }) };
    const canvas = { addEventListener() {}, removeEventListener() {} };
    return { renderer: stageRenderer(stage, canvas, { requestFrame }), drawFrame, requestFrame };
}

function enter(state) {
    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);
}

test('a resized view is drawn again once its surface has followed, unless it has gone', () => {
    const { renderer, requestFrame } = openRenderer();
    renderer.setSize(390, 300);
    jest.runAllTimers();
    expect(requestFrame).toHaveBeenCalled();

    requestFrame.mockClear();
    renderer.setSize(390, 560);
    renderer.dispose();
    jest.runAllTimers();
    expect(requestFrame).not.toHaveBeenCalled();
});

test('iOS draws nothing outside the foreground, and both phones draw on coming back', () => {
    const { renderer, drawFrame, requestFrame } = openRenderer();
    enter('inactive');
    renderer.render();
    expect(drawFrame).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
    enter('active');
    jest.runAllTimers();
    expect(requestFrame).toHaveBeenCalled();
});
