import { AppState } from 'react-native';
import { appState } from '../../src/services/appState';

function subscribeInState(state) {
    const listener = jest.fn();
    AppState.currentState = state;
    const unsubscribe = appState.subscribe(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;
    return { listener, unsubscribe, emitState };
}

test.each([
    ['active', true],
    // iOS is inactive while it shows a permission prompt, and unknown early in a launch.
    ['inactive', true],
    ['unknown', true],
    ['background', false],
])('reports the initial state "%s" as isForeground %s', (state, isForeground) => {
    expect(subscribeInState(state).listener.mock.calls).toEqual([[isForeground]]);
});

test('reports a change of state', () => {
    const { listener, emitState } = subscribeInState('active');

    emitState('background');

    expect(listener).toHaveBeenLastCalledWith(false);
});

test('removes its native listener on unsubscribe', () => {
    subscribeInState('active').unsubscribe();

    expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
