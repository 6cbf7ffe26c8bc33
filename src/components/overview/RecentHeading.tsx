import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useFilters } from '../../state/filters';
import { SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { SplitLine } from '../basics/SplitLine';

/** Titles the recent invoices, and says up to when the back office has reported: null if it never has. */
export function RecentHeading({ asOf }: { asOf: string | null | undefined }): ReactElement {
  const t = useTranslate();
  const { briefDateTime, time } = useFormats();
  const today = useFilters((filters) => filters.today);
  const reported = (date: string): string =>
    date.startsWith(today) ? t('asOfToday', { time: time(date) }) : t('asOf', { date: briefDateTime(date) });
  return (
    <SplitLine style={styles.line}>
      <AppText role="heading" aria-level={2} variant="label" color="onSurfaceVariant">
        {t('recentInvoices')}
      </AppText>
      {asOf !== undefined && (
        <AppText testID="as-of" variant="detail">
          {asOf === null ? t('neverReported') : reported(asOf)}
        </AppText>
      )}
    </SplitLine>
  );
}

const styles = StyleSheet.create({ line: { marginTop: SPACE.xs, marginHorizontal: SPACE.xs } });
