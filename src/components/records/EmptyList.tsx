import type { ReactElement } from 'react';
import type { ListName } from '../../../domain/permissions';
import { useTranslate } from '../../hooks/useLocale';
import { useSilence } from '../../hooks/useNotice';
import { usePeriod } from '../../hooks/usePeriod';
import type { StringKey } from '../../i18n/translator';
import { filterList, type InvoiceFilters } from '../../state/filters';
import { Button } from '../basics/Button';
import { EmptyState } from '../feedback/EmptyState';

const LISTS = {
  invoices: { icon: 'receipt-text-outline', none: 'noInvoices', noMatch: 'noInvoicesFiltered' },
  payments: { icon: 'credit-card-outline', none: 'noPayments', noMatch: 'noPaymentsFiltered' },
  expenses: { icon: 'wallet-outline', none: 'noExpenses', noMatch: 'noExpensesFiltered' },
} as const;

interface EmptyListProps {
  name: ListName;
  /** Whether anything but the period narrows the list. */
  filtered?: boolean;
  /** Those of the Invoices tab, which it offers to widen. */
  filters?: InvoiceFilters;
  onOtherDates?: number;
}

/** Says why a list is empty. While the back office is silent, it does not claim that nothing happened. */
export function EmptyList({ name, filtered, filters, onOtherDates = 0 }: EmptyListProps): ReactElement {
  const t = useTranslate();
  const { search, status, hasReturns, allDates } = filters ?? {};
  const { range } = usePeriod();
  const silent = useSilence(allDates ? undefined : range.to) !== null;

  function wording(): [title: StringKey, hint: StringKey] {
    if (search) return ['noInvoiceMatches', 'searchHint'];
    if (filtered) return [LISTS[name].noMatch, 'filteredHint'];
    if (silent) return ['notReported', 'notReportedHint'];
    return allDates ? ['noInvoicesYet', 'emptyStoreHint'] : [LISTS[name].none, 'emptyHint'];
  }

  const [title, usualHint] = wording();
  const hint =
    onOtherDates > 0 ? t('onOtherDates', { count: onOtherDates }) : t(silent ? 'notReportedHint' : usualHint);
  return (
    <EmptyState icon={search ? 'magnify' : LISTS[name].icon} title={t(title)} hint={hint}>
      {filters && !allDates && (
        <Button
          label={t(search ? 'searchAllDates' : 'showAllDates')}
          onPress={() => filterList('invoices', { allDates: true })}
        />
      )}
      {(status || hasReturns) && (
        <Button
          kind="plain"
          label={t('clearFilters')}
          onPress={() => filterList('invoices', { status: undefined, hasReturns: false })}
        />
      )}
    </EmptyState>
  );
}
