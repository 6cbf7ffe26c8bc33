// Built into a small script that the browser runs before it draws the page or loads the app.
import { parsePreferences, PREFERENCES_KEY } from '../state/storedPreferences';
import { schemeFor } from '../styles/appearance';
import { paintPage } from '../styles/paintPage';

function storedText(): string | null {
  try {
    return localStorage.getItem(PREFERENCES_KEY);
  } catch {
    return null;
  }
}

const { appearance } = parsePreferences(storedText(), navigator.languages);
paintPage(schemeFor(appearance, matchMedia('(prefers-color-scheme: dark)').matches));
