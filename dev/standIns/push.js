import { createEmitter } from '@chalkline/mobile/src/utils/emitter';
import { appendToState } from './deviceState';

/** The fake PushService. Alerts collect in `deviceState.alerts`, and `tapAlert` opens one. */
export function createPushStandIn(deviceState) {
    const taps = createEmitter();
    return {
        async register() {
            deviceState.setState((state) => ({ pushToken: state.pushToken ?? `stand-in-${Math.random()}` }));
            return deviceState.getState().pushToken;
        },
        onNotification: taps.subscribe,
        getPermission: async () => deviceState.getState().notificationPermission,
        requestPermission: async () => deviceState.setState({ notificationPermission: 'granted' }),
        presentAlert: async (alert) => appendToState(deviceState, 'alerts', alert),
        dismissAlerts: async () => deviceState.setState({ alerts: [] }),
        tapAlert: ({ id, target }) => taps.emit({ id, target }),
    };
}
