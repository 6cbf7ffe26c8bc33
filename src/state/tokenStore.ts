import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'signIn';
/** Where version 0.1.0 kept the token, with no marker beside it. The first renewal moves it. */
const UNMARKED_KEY = 'token';
/** iOS keeps the keychain through an uninstall, but not this, which is how a reinstall is told. */
const MARKER = 'installed';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export async function readToken(): Promise<string | null> {
  const token = await SecureStore.getItemAsync(KEY, OPTIONS);
  if (token === null) return SecureStore.getItemAsync(UNMARKED_KEY, OPTIONS);
  if (await AsyncStorage.getItem(MARKER)) return token;
  await writeToken(null);
  return null;
}

export async function writeToken(token: string | null): Promise<void> {
  await SecureStore.deleteItemAsync(UNMARKED_KEY, OPTIONS);
  if (token === null) return SecureStore.deleteItemAsync(KEY, OPTIONS);
  await SecureStore.setItemAsync(KEY, token, OPTIONS);
  await AsyncStorage.setItem(MARKER, 'true');
}
