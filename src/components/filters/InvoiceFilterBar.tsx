import type { ReactElement } from 'react';
import { MAX_SEARCH_LENGTH } from '../../../domain/queries';
import { useTranslate } from '../../hooks/useLocale';
import { useNarrow } from '../../hooks/useRoom';
import {
  filterList,
  type InvoiceFilters,
  STATUS_FILTERS,
  type StatusFilter,
  useFilters,
} from '../../state/filters';
import { IconButton } from '../basics/IconButton';
import { Input } from '../basics/Input';
import { OptionList } from './OptionList';
import { PeriodPicker } from './PeriodPicker';
import { PickerPill } from './PickerPill';
import { Pill, PillRow } from './Pill';

const STATUS_OPTIONS = ['anyStatus', ...(Object.keys(STATUS_FILTERS) as StatusFilter[])] as const;

const filter = (change: InvoiceFilters): void => filterList('invoices', change);

export function InvoiceFilterBar(): ReactElement {
  const t = useTranslate();
  const {
    search = '',
    status,
    hasReturns = false,
    allDates = false,
  } = useFilters(({ invoices }) => invoices);
  const narrow = useNarrow();
  return (
    <>
      <Input
        rounded
        icon="magnify"
        name={t('searchInvoices')}
        placeholder={t(narrow ? 'search' : 'searchInvoices')}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={search}
        onChangeText={(text) => filter({ search: text })}
        action={
          search !== '' && (
            <IconButton icon="close" label={t('clearSearch')} onPress={() => filter({ search: '' })} />
          )
        }
      />
      <PillRow>
        <PeriodPicker allDates={{ chosen: allDates, onChange: (chosen) => filter({ allDates: chosen }) }} />
        <PickerPill name={t('status')} chosen={status && t(status)}>
          {(close) => (
            <OptionList
              title={t('status')}
              options={STATUS_OPTIONS.map((value) => ({ value, label: t(value) }))}
              value={status ?? 'anyStatus'}
              onChoose={(value) => filter({ status: value === 'anyStatus' ? undefined : value })}
              onClose={close}
            />
          )}
        </PickerPill>
        <Pill
          role="checkbox"
          aria-checked={hasReturns}
          label={t('hasReturns')}
          active={hasReturns}
          icon={hasReturns ? 'check' : undefined}
          onPress={() => filter({ hasReturns: !hasReturns })}
        />
      </PillRow>
    </>
  );
}
