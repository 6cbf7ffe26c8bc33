import type { ReactElement } from 'react';
import type { CashList } from '../../../domain/permissions';
import type { LookupKind } from '../../../domain/records';
import { useIsFiltered, useLookups } from '../../hooks/useCashLists';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { clearListFilters, filterList, useFilters } from '../../state/filters';
import { GapNotice } from '../feedback/GapNotice';
import { OptionList } from './OptionList';
import { PeriodPicker } from './PeriodPicker';
import { PickerPill } from './PickerPill';
import { Pill, PillRow } from './Pill';

const KINDS: Record<CashList, LookupKind[]> = {
  payments: ['method', 'issuer'],
  expenses: ['method', 'type', 'issuer'],
};
const ANY_LABEL = { method: 'anyMethod', type: 'anyType', issuer: 'anyIssuer' } as const;
/** No lookup's id is blank. */
const ANY = '';

function LookupOptions({
  list,
  kind,
  onClose,
}: {
  list: CashList;
  kind: LookupKind;
  onClose: () => void;
}): ReactElement {
  const t = useTranslate();
  const { name } = useFormats();
  const chosen = useFilters((filters) => filters[list][kind]);
  const lookups = useLookups(kind, list);
  const options = lookups.data?.map(({ id, label }) => ({ value: id, label: name(label) })) ?? [];
  return (
    <OptionList
      title={t(kind)}
      options={[{ value: ANY, label: t(ANY_LABEL[kind]) }, ...options]}
      value={chosen?.id ?? ANY}
      onChoose={(id) => filterList(list, { [kind]: lookups.data?.find((lookup) => lookup.id === id) })}
      onClose={onClose}
      notice={<GapNotice of={lookups} skeletonRows={1} />}
    />
  );
}

/** The filters of Payments or Expenses. */
export function CashFilterBar({ list }: { list: CashList }): ReactElement {
  const t = useTranslate();
  const { name } = useFormats();
  const chosen = useFilters((filters) => filters[list]);
  const filtered = useIsFiltered(list);
  return (
    <PillRow>
      <PeriodPicker />
      {KINDS[list].map((kind) => (
        <PickerPill key={kind} name={t(kind)} chosen={chosen[kind] && name(chosen[kind].label)}>
          {(close) => <LookupOptions list={list} kind={kind} onClose={close} />}
        </PickerPill>
      ))}
      {filtered && <Pill icon="close" label={t('clearFilters')} onPress={() => clearListFilters(list)} />}
    </PillRow>
  );
}
