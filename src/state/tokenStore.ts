import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeToken(token: string | null): Promise<void> {
  return token === null
    ? SecureStore.deleteItemAsync(KEY, OPTIONS)
    : SecureStore.setItemAsync(KEY, token, OPTIONS);
}
