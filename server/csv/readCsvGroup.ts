import { Fault } from '../Fault';
import type { Delivery } from '../importing/Delivery';

export function readCsvGroup(..._given: unknown[]): Promise<Delivery> {
  throw new Fault('CSV cannot be read yet.');
}
