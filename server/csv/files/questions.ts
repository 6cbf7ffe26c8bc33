import { quoted } from '../../printable';
import { ask } from '../../terminal';
import type { DateOrder, DecimalMark } from '../cells/Cell';

export function askEncoding(fileName: string): Promise<string> {
  return ask(({ select }) =>
    select<string>({
      message: `${fileName} is not UTF-8. How was it saved? (--encoding names any other way.)`,
      options: [
        { value: 'windows-1256', label: 'On Windows, in Arabic (windows-1256)' },
        { value: 'windows-1252', label: 'On Windows, in a Western language (windows-1252)' },
        { value: 'utf-16le', label: 'As "Unicode text" (utf-16le)' },
      ],
    }),
  );
}

export function askDateOrder(fileName: string, cell: string): Promise<DateOrder> {
  return ask(({ select }) =>
    select<DateOrder>({
      message: `${fileName} has the date ${quoted(cell)}. Which comes first?`,
      options: [
        { value: 'day-first', label: 'The day, as in 31/01/2027' },
        { value: 'month-first', label: 'The month, as in 01/31/2027' },
      ],
    }),
  );
}

export function askDecimalMark(fileName: string, cell: string): Promise<DecimalMark> {
  return ask(({ select }) =>
    select<DecimalMark>({
      message: `${fileName} has the amount ${quoted(cell)}. Which mark comes before the decimals?`,
      options: [
        { value: 'point', label: 'A point, as in 1,250.50' },
        { value: 'comma', label: 'A comma, as in 1.250,50' },
      ],
    }),
  );
}
