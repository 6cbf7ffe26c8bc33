import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useLocale';
import type { StringKey } from '../../i18n/translator';
import { filterList, type InvoiceFilters } from '../../state/filters';
import { Button } from '../basics/Button';
import { EmptyState } from '../feedback/EmptyState';

function wording({
  search,
  status,
  hasReturns,
  allDates,
}: InvoiceFilters): [title: StringKey, hint: StringKey] {
  if (search) return ['noInvoiceMatches', 'searchHint'];
  if (status || hasReturns) return ['noInvoicesFiltered', 'filteredHint'];
  return allDates ? ['noInvoicesYet', 'emptyStoreHint'] : ['noInvoices', 'emptyHint'];
}

/** Says why the Invoices list is empty, and offers the ways to widen it. */
export function NoInvoices({ filters }: { filters: InvoiceFilters }): ReactElement {
  const t = useTranslate();
  const { search, status, hasReturns, allDates } = filters;
  const [title, hint] = wording(filters);
  return (
    <EmptyState icon={search ? 'magnify' : 'receipt-text-outline'} title={t(title)} hint={t(hint)}>
      {!allDates && (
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
