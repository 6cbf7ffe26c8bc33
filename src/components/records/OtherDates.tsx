import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useLocale';
import { filterList } from '../../state/filters';
import { AppText } from '../basics/AppText';
import { Card } from '../basics/Card';
import { SplitLine } from '../basics/SplitLine';

/** Keeps one period's matches from passing for all of them. */
export function OtherDates({ count }: { count: number }): ReactElement {
  const t = useTranslate();
  return (
    <Card onPress={() => filterList('invoices', { allDates: true })}>
      <SplitLine>
        <AppText variant="detail" color="onSurface">
          {t('onOtherDates', { count })}
        </AppText>
        <AppText variant="label" color="primary">
          {t('showAllDates')}
        </AppText>
      </SplitLine>
    </Card>
  );
}
