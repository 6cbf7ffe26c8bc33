import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { SPACE } from '../../styles/layout';

export function CardDivider(): ReactElement {
  return <Divider bold style={{ marginVertical: SPACE.sm }} />;
}
