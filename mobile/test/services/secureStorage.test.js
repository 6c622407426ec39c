import * as SecureStore from 'expo-secure-store';
import { secureStorage } from '../../src/services/secureStorage';

jest.mock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(),
    setItemAsync: jest.fn(),
    deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

test('stores a value as readable after the first unlock, on this device only', async () => {
    await secureStorage.setItem('tokens', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', EXPECTED_OPTIONS);
});

test('reads a stored value', async () => {
    SecureStore.getItemAsync.mockResolvedValue('value');

    expect(await secureStorage.getItem('tokens')).toBe('value');
    expect(SecureStore.getItemAsync).toHaveBeenCalledWith('tokens', EXPECTED_OPTIONS);
});

test('does not take a locked keychain for a missing value', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(secureStorage.getItem('tokens')).rejects.toThrow('User interaction is not allowed');
});

test('deletes a value', async () => {
    await secureStorage.removeItem('tokens');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('tokens', EXPECTED_OPTIONS);
});
