import { useTheme } from 'react-native-paper';
import type { AppTheme } from '../styles/themes';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
