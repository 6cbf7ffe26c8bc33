import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/layout';
import { AmountLine } from '../basics/AmountLine';
import { AppText } from '../basics/AppText';
import { Card } from '../basics/Card';
import { Figure } from '../basics/Figure';
import { SplitLine } from '../basics/SplitLine';

interface RecordRowProps {
  title: string;
  amount: string;
  detail: string;
  chips?: ReactNode;
  /** A third line, so that debts stand out in a list. */
  debt?: string;
  onPress: () => void;
}

export function RecordRow({ title, amount, detail, chips, debt, onPress }: RecordRowProps): ReactElement {
  return (
    <Card testID="record" onPress={onPress} style={styles.row}>
      <AmountLine look="record" label={title} amount={amount} />
      <SplitLine style={styles.detail}>
        <AppText variant="detail">{detail}</AppText>
        {chips}
      </SplitLine>
      {debt && (
        <Figure variant="label" style={styles.debt}>
          {debt}
        </Figure>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACE.sm },
  detail: { marginTop: 2, rowGap: 2, columnGap: SPACE.sm },
  debt: { alignSelf: 'flex-end', marginTop: 2 },
});
