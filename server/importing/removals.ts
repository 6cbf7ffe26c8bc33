import { isStored, storedIdsWithin } from '../books/stored';
import { StoredUsers } from '../books/StoredUsers';
import { counted, listed } from '../printable';
import type { Delivery, List, StoreView } from './Delivery';

/** So many removals, if also over half of what is covered, look like an export that was cut off. */
const MOST_UNQUESTIONED = 100;

/** The stored ids that the list covers, and those of them that the delivery does not mention. */
function compare(store: StoreView, delivery: Delivery, list: List): { covered: string[]; lacking: string[] } {
  const { records = [], deleted = [], withdrawn = [], complete } = delivery[list];
  const named = new Set([...records.map(({ id }) => id), ...deleted, ...withdrawn]);
  let covered: string[];
  if (list === 'users') {
    const users = new StoredUsers(store.db, store.tin);
    for (const user of delivery.users.records ?? [])
      for (const { id } of users.replacedBy(user)) named.add(id);
    covered = [...users.byId.keys()];
  } else {
    covered = storedIdsWithin(store, list, typeof complete === 'object' ? complete : {});
  }
  return { covered, lacking: covered.filter((id) => !named.has(id)) };
}

/** The stored ids that a delivery removes from a list, and what the report should say of the others. */
export function removals(
  store: StoreView,
  delivery: Delivery,
  list: List,
  force: boolean,
): { gone: string[]; notes: string[] } {
  const { records, deleted = [], withdrawn = [], complete } = delivery[list];
  let gone = [...deleted, ...withdrawn].filter((id) => isStored(store, list, id));
  const absent = deleted.filter((id) => !isStored(store, list, id));
  const notes = absent.length > 0 ? [`Not there to delete, among ${list}: ${listed(absent)}`] : [];

  if (complete) {
    const { covered, lacking } = compare(store, delivery, list);
    const looksCutOff = records
      ? lacking.length > MOST_UNQUESTIONED && lacking.length * 2 > covered.length
      : lacking.length > 0;
    if (looksCutOff && !force) {
      const cause = records ? 'as an export that was cut off would' : `since the file has no "${list}" list`;
      store.faults.add(
        `complete ${list}`,
        () =>
          `complete: this would remove ${lacking.length} of the ${covered.length} ${list} that it covers, ${cause}. --force removes them.`,
      );
    }
    gone = gone.concat(lacking);
  } else if (list === 'users' && records) {
    const { lacking } = compare(store, delivery, list);
    if (lacking.length > 0)
      notes.push(
        `The list leaves out ${counted(lacking.length, 'user')}, who can still sign in. "complete" would remove them.`,
      );
  }
  return { gone, notes };
}
