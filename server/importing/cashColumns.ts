import type { Insertable } from 'kysely';
import { optionKey } from '../../domain/text';
import type { CashColumns } from '../database/tables';
import { instantOf } from './fields';
import type { ImportContext } from './ImportContext';
import type { FilePayment } from './storeFile';

/** What the day totals and filter options need to know of a removed payment or expense. */
export const COUNTED_COLUMNS = ['at', 'amount', 'method_key', 'issuer_id'] as const;

/** The columns that a payment and an expense share. */
export function cashColumns({ tin, clock }: ImportContext, record: FilePayment): Insertable<CashColumns> {
  return {
    tin,
    id: record.id,
    at: instantOf(record.date, clock),
    amount: record.amount,
    method: record.method,
    method_key: optionKey(record.method),
    issuer_id: record.issuerId,
    issuer_name: record.issuerName,
  };
}
