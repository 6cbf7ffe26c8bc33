import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import type { Language } from '../i18n/languages';
import { declareLanguage, reloadIfMirrored } from '../i18n/layoutDirection';
import {
  parsePreferences,
  type Preferences,
  PREFERENCES_KEY,
  serializePreferences,
} from './storedPreferences';

interface PreferencesState extends Preferences {
  loaded: boolean;
  saveFailed: boolean;
}

export const usePreferences = create<PreferencesState>(() => ({
  ...parsePreferences(null, []),
  loaded: false,
  saveFailed: false,
}));

export async function loadPreferences(): Promise<void> {
  const text = await AsyncStorage.getItem(PREFERENCES_KEY).catch(() => null);
  const preferences = parsePreferences(
    text,
    getLocales().map(({ languageTag }) => languageTag),
  );
  // A launch never reloads, so a phone that ignores the direction cannot loop.
  declareLanguage(preferences.language);
  usePreferences.setState({ ...preferences, loaded: true });
}

/** Applies the change at once, and tells whether it was stored. */
export async function savePreferences(change: Partial<Preferences>): Promise<boolean> {
  usePreferences.setState(change);
  const saved = await AsyncStorage.setItem(
    PREFERENCES_KEY,
    serializePreferences(usePreferences.getState()),
  ).then(
    () => true,
    () => false,
  );
  usePreferences.setState({ saveFailed: !saved });
  return saved;
}

export async function chooseLanguage(language: Language): Promise<void> {
  if (language === usePreferences.getState().language) return;
  declareLanguage(language);
  // Unsaved, the choice would be lost in the reload.
  if (await savePreferences({ language })) await reloadIfMirrored(language);
}
