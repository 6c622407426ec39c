import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { createI18n } from '../../src/i18n';
import { DateTimePicker } from '../../src/services/DateTimePicker';

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

const INITIAL_DATE = new Date('2027-03-15T11:00:00Z');
const PICKED_DATE = new Date('2027-03-22T11:00:00Z');
const i18n = createI18n(['en']);

function renderPicker() {
    const props = {
        title: 'Due date',
        mode: 'date',
        value: INITIAL_DATE,
        timeZone: 'Europe/Berlin',
        onConfirm: jest.fn(),
        onCancel: jest.fn(),
    };
    const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
    render(<DateTimePicker {...props} />, { wrapper });
    return props;
}

function defineAndroidTests() {
    const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

    beforeEach(() => jest.clearAllMocks());

    test('opens at the value in the given time zone', () => {
        renderPicker();

        expect(getDialog()).toMatchObject({ mode: 'date', value: INITIAL_DATE, timeZoneName: 'Europe/Berlin' });
    });

    test('confirms the picked date', () => {
        const { onConfirm } = renderPicker();

        getDialog().onValueChange({}, PICKED_DATE);

        expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
    });

    test.each(['onDismiss', 'onError'])('cancels when the dialog calls %s', (callbackName) => {
        const { onCancel } = renderPicker();

        getDialog()[callbackName]();

        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('does not reopen when its parent renders again', () => {
        const props = renderPicker();

        screen.rerender(<DateTimePicker {...props} value={new Date(INITIAL_DATE)} onConfirm={jest.fn()} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test('closes the dialog on unmount', () => {
        renderPicker();

        screen.unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });
}

function defineIosTests() {
    const getPicker = () => screen.UNSAFE_getByType(NativeDateTimePicker);

    test('opens at the value in the given time zone', async () => {
        renderPicker();
        await screen.findByText('Due date');

        expect(getPicker().props).toMatchObject({ mode: 'date', value: INITIAL_DATE, timeZoneName: 'Europe/Berlin' });
    });

    test('confirms the picked date once, on Done', async () => {
        const { onConfirm } = renderPicker();
        fireEvent(getPicker(), 'valueChange', {}, PICKED_DATE);

        fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

        expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
    });

    test('discards the picked date on Close', async () => {
        const { onConfirm, onCancel } = renderPicker();
        fireEvent(getPicker(), 'valueChange', {}, PICKED_DATE);

        fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

        expect(onCancel).toHaveBeenCalledTimes(1);
        expect(onConfirm).not.toHaveBeenCalled();
    });
}

describe(`on ${Platform.OS}`, Platform.select({ android: defineAndroidTests, ios: defineIosTests }));
