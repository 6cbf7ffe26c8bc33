import type { ReactElement } from 'react';
import type { Summary } from '../../../domain/records';
import type { Remote } from '../../hooks/remote';
import { useFormats } from '../../hooks/useLocale';
import { usePeriod } from '../../hooks/usePeriod';
import { AppText } from '../basics/AppText';
import { SplitLine } from '../basics/SplitLine';
import { GapNotice } from '../feedback/GapNotice';
import { PeriodPicker } from '../filters/PeriodPicker';
import { Tiles } from './Tiles';

/** The period, the dates that it covers, and its four figures. */
export function PeriodTotals({ summary }: { summary: Remote<Summary> }): ReactElement {
  const formats = useFormats();
  const { range } = usePeriod();
  const loading = summary.gap === 'loading';
  return (
    <>
      <SplitLine>
        <PeriodPicker datesShownBeside />
        <AppText variant="detail" color="onSurfaceVariant">
          {formats.range(range)}
        </AppText>
      </SplitLine>
      {!loading && <GapNotice of={summary} />}
      {(loading || summary.data) && <Tiles summary={summary.data} />}
    </>
  );
}
