import type { Insertable } from 'kysely';
import { countingKey, optionKey, unmarked } from '../../domain/text';
import type { CashColumns } from '../database/tables';
import type { PaymentRecord } from '../importing/Delivery';
import { instantOf } from '../importing/writtenDate';
import type { Books } from './Books';

/** The columns that a payment and an expense share. */
export function cashColumns({ tin, clock }: Books, record: PaymentRecord): Insertable<CashColumns> {
  return {
    tin,
    id: record.id,
    at: instantOf(record.date, clock),
    sort_key: countingKey(record.id),
    amount: record.amount,
    method: record.method,
    method_key: optionKey(record.method),
    issuer_id: unmarked(record.issuerId),
    issuer_name: record.issuerName,
  };
}

/** All that a payment or an expense says of itself, for a digest. */
export function cashContent({ clock }: Books, record: PaymentRecord): (string | number)[] {
  const { id, date, amount, method, issuerId, issuerName } = record;
  return [id, instantOf(date, clock), `${amount}`, method, unmarked(issuerId), issuerName];
}
