import { buildCannedAlert } from './cannedNotifications';
import { appendToState, observeState } from './deviceState';

/** The fake PushService. Alerts collect in `deviceState.alerts`, and `tapAlert` opens one. */
export function createPushStandIn(deviceState) {
    const getPermission = async () => deviceState.getState().notificationPermission;

    function removeAlert(id) {
        deviceState.setState(({ alerts }) => ({ alerts: alerts.filter((alert) => alert.id !== id) }));
    }

    async function presentAlert(alert) {
        if ((await getPermission()) === 'granted') {
            removeAlert(alert.id);
            appendToState(deviceState, 'alerts', alert);
        }
    }

    return {
        async register() {
            deviceState.setState((state) => ({ pushToken: state.pushToken ?? `stand-in-${Math.random()}` }));
            return deviceState.getState().pushToken;
        },

        // A tap waits in `deviceState` until the app listens, like the tap that launches an app.
        onNotification: (handler) =>
            observeState(deviceState, 'tappedAlert', (tappedAlert) => {
                if (tappedAlert) {
                    deviceState.setState({ tappedAlert: null });
                    handler(tappedAlert);
                }
            }),

        getPermission,
        requestPermission: async () => deviceState.setState({ notificationPermission: 'granted' }),
        presentAlert,
        dismissAlert: async (id) => removeAlert(id),
        dismissAlerts: async () => deviceState.setState({ alerts: [] }),

        tapAlert({ id, target }) {
            removeAlert(id);
            deviceState.setState({ tappedAlert: { id, target } });
        },

        /** `name` is one of CANNED_NOTIFICATION_NAMES. */
        emitCannedNotification: async (runtime, name) => presentAlert(await buildCannedAlert(runtime, name)),
    };
}
