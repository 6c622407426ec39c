import { addEventListener, configure } from '@react-native-community/netinfo';
import { network } from '../../src/services/network';

const WIFI = { type: 'wifi', isConnected: true };

function listReportedValues(states) {
    const values = [];
    network.subscribe((isOnline) => values.push(isOnline));
    const [emitState] = addEventListener.mock.lastCall;
    states.forEach((state) => emitState(state));
    return values;
}

test('reports the loss and the return of the connection', () => {
    expect(listReportedValues([WIFI, { type: 'none', isConnected: false }, WIFI])).toEqual([true, false, true]);
});

test('counts an unknown state as online', () => {
    expect(listReportedValues([{ type: 'unknown', isConnected: null }])).toEqual([true]);
});

test('counts a network without internet access as online', () => {
    expect(listReportedValues([{ ...WIFI, isInternetReachable: false }])).toEqual([true]);
});

test('reports a switch from Wi-Fi to mobile data', () => {
    expect(listReportedValues([WIFI, { type: 'cellular', isConnected: true }])).toEqual([true, true]);
});

test('ignores a change of signal strength', () => {
    expect(listReportedValues([WIFI, { ...WIFI, details: { strength: 40 } }])).toEqual([true]);
});

test("turns off the probe of a third party's server", () => {
    const [{ reachabilityShouldRun }] = configure.mock.lastCall;

    expect(reachabilityShouldRun()).toBe(false);
});
