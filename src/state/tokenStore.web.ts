// A browser has no keychain, so the token lasts only as long as its tab.
const KEY = 'token';

export async function readToken(): Promise<string | null> {
  return sessionStorage.getItem(KEY);
}

export async function writeToken(token: string | null): Promise<void> {
  if (token === null) sessionStorage.removeItem(KEY);
  else sessionStorage.setItem(KEY, token);
}
