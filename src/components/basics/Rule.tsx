import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { SPACE } from '../../styles/layout';

/** A hairline between the parts of a card. */
export function Rule(): ReactElement {
  return <Divider bold style={{ marginVertical: SPACE.sm }} />;
}
