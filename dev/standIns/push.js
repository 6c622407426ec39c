import { createEmitter } from '@chalkline/mobile/src/utils/emitter';
import { appendToState } from './deviceState';

/** The fake PushService. Alerts collect in `deviceState.alerts`, and `tapAlert` opens one. */
export function createPushStandIn(deviceState) {
    const taps = createEmitter();

    function removeAlert(id) {
        deviceState.setState(({ alerts }) => ({ alerts: alerts.filter((alert) => alert.id !== id) }));
    }

    return {
        async register() {
            deviceState.setState((state) => ({ pushToken: state.pushToken ?? `stand-in-${Math.random()}` }));
            return deviceState.getState().pushToken;
        },
        onNotification: taps.subscribe,
        getPermission: async () => deviceState.getState().notificationPermission,
        requestPermission: async () => deviceState.setState({ notificationPermission: 'granted' }),
        async presentAlert(alert) {
            removeAlert(alert.id);
            appendToState(deviceState, 'alerts', alert);
        },
        dismissAlert: async (id) => removeAlert(id),
        dismissAlerts: async () => deviceState.setState({ alerts: [] }),
        tapAlert: ({ id, target }) => taps.emit({ id, target }),
    };
}
