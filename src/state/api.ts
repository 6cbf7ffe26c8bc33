import { Platform } from 'react-native';
import type { ApiClient } from '../api/ApiClient';
import { createHttpClient } from '../api/httpClient';

// The browser build is served by the server that it talks to.
const address = Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '');

export const api: ApiClient = createHttpClient(address.replace(/\/+$/, ''));
