import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/layout';
import type { ColorRole } from '../../styles/palettes';
import { AppText, Figure } from '../basics/AppText';
import { Card } from '../basics/Card';
import { SplitLine } from '../basics/SplitLine';

interface EntryProps {
  title: string;
  amount: string;
  detail: string;
  amountColor?: ColorRole;
  titleLines?: number;
}

/** A name with its amount, and a line of detail: the shape of every row. */
export function Entry({ title, amount, detail, amountColor, titleLines }: EntryProps): ReactElement {
  return (
    <>
      <SplitLine
        start={
          <AppText variant="strong" numberOfLines={titleLines}>
            {title}
          </AppText>
        }
        end={
          <Figure variant="strong" color={amountColor}>
            {amount}
          </Figure>
        }
      />
      <Figure variant="detail" color="onSurfaceVariant">
        {detail}
      </Figure>
    </>
  );
}

interface RecordRowProps extends Pick<EntryProps, 'title' | 'amount' | 'detail'> {
  onPress: () => void;
  children?: ReactNode;
}

export function RecordRow({ onPress, children, ...entry }: RecordRowProps): ReactElement {
  return (
    <Card testID="record" onPress={onPress} style={styles.row}>
      <Entry {...entry} amountColor="primary" titleLines={2} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: SPACE.sm } });
