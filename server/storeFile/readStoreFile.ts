import * as z from 'zod';
import type { DayRange } from '../../domain/period';
import { Fault } from '../Fault';
import type { Delivery, List } from '../importing/Delivery';
import { Vocabulary } from '../importing/Vocabulary';
import { printable } from '../printable';
import { Inspection } from './Inspection';
import { type Fields, isFields, Keys } from './Keys';
import { RecordReader } from './RecordReader';
import * as schema from './schema';

/** These belong inside their invoices. At the top of a file they would be lost in silence. */
const MISPLACED = { payments: z.unknown(), returns: z.unknown() };

const KEYS = {
  file: new Keys('', schema.storeFileSchema.extend(MISPLACED)),
  store: new Keys('store.', schema.store),
  complete: new Keys('complete.', schema.complete),
  days: new Keys('complete.*.', schema.days),
  deleted: new Keys('deleted.', schema.deleted),
};

function refuseMisplaced(file: Fields, inspection: Inspection): void {
  for (const name of Object.keys(MISPLACED).filter((key) => key in file)) {
    const value = file[name];
    if (Array.isArray(value) && value.length > 0)
      inspection.fault(
        [name],
        'cannot stand at the top of the file; put each inside its invoice, and send that invoice whole',
      );
    else inspection.leaveUnused(name);
  }
}

function openDeleted(value: unknown, inspection: Inspection): Fields {
  // PHP writes an empty object as [].
  if (value === undefined || value === null || (Array.isArray(value) && value.length === 0)) return {};
  if (!isFields(value)) {
    inspection.fault(['deleted'], 'must be an object', value);
    return {};
  }
  KEYS.deleted.respell(value, (key) =>
    inspection.fault(
      [`deleted.${printable(key.slice(0, 60))}`],
      'is unknown; "deleted" takes users, invoices and expenses',
    ),
  );
  return value;
}

function readComplete(value: unknown, inspection: Inspection): (list: List) => true | DayRange | undefined {
  const fields = isFields(value) ? value : {};
  if (fields !== value && value !== undefined && value !== null) inspection.leaveUnused('complete');
  inspection.respell(KEYS.complete, fields);
  return (list) => {
    const covered = fields[list];
    if (isFields(covered)) inspection.respell(KEYS.days, covered);
    const shape = list === 'users' ? schema.LOOSE.completeUsers : schema.LOOSE.completeRecords;
    return inspection.readLoosely<boolean | DayRange>(shape, covered, `complete.${list}`) || undefined;
  };
}

/** Checks all that can be judged without the database, and names the place and cause of each kind of fault. */
export function readStoreFile(file: unknown, modifiedAt: number): Delivery {
  if (!isFields(file)) throw new Fault('the file: must be an object');
  const inspection = new Inspection();
  const words = new Vocabulary();
  const reader = new RecordReader(inspection, words);
  inspection.respell(KEYS.file, file);
  inspection.read(schema.format, file.format, ['format']);
  refuseMisplaced(file, inspection);

  const storeFields = inspection.open(KEYS.store, file.store, ['store']);
  const store = storeFields && inspection.read(schema.store, storeFields, ['store']);
  const deleted = openDeleted(file.deleted, inspection);
  const completeFor = readComplete(file.complete, inspection);
  const removing = (list: List): { deleted: string[]; complete?: true | DayRange } => ({
    deleted: reader.deleted(list, deleted[list]),
    complete: completeFor(list),
  });
  const lists = {
    users: { ...reader.users(file.users), ...removing('users') },
    invoices: { ...reader.invoices(file.invoices), ...removing('invoices') },
    expenses: { ...reader.expenses(file.expenses), ...removing('expenses') },
  };
  const exportedAt =
    inspection.readLoosely(schema.LOOSE.exportedAt, file.exportedAt, 'exportedAt') ?? undefined;
  inspection.faults.throwIfAny();

  const notes = [...words.notes(), ...inspection.notes()];
  return {
    store: store as Delivery['store'],
    exportedAt,
    modifiedAt,
    ...lists,
    notes,
    placeOf: reader.places(),
  };
}
