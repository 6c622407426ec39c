jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'NativeDateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// Jest has no layout, and FlashList renders no row without a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// React Navigation's stack reads this deprecated export when it is imported.
const printWarning = console.warn;
console.warn = (message, ...values) => /^InteractionManager/.test(message) || printWarning(message, ...values);
