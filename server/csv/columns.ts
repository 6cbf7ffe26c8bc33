export const LINE_COLUMNS = [
  'item',
  'quantity',
  'unit price',
  'line total',
  'discount',
  'line tax',
  'unit cost',
] as const;

/** Our names for the columns that each kind of file can have. */
export const COLUMNS = {
  sales: [
    'number',
    'date',
    'time',
    'customer',
    'cashier',
    'subtotal',
    'tax',
    'total',
    'paid',
    'balance',
    'paid date',
    'method',
    'change',
    'tip',
    'status',
    'type',
    'credit for',
    ...LINE_COLUMNS,
  ],
  lines: ['number', ...LINE_COLUMNS],
  expenses: [
    'date',
    'time',
    'expense amount',
    'id',
    'type',
    'tax',
    'method',
    'cashier',
    'reference',
    'note',
    'status',
  ],
} as const;

export type FileKind = keyof typeof COLUMNS;
export type ColumnName = (typeof COLUMNS)[FileKind][number];

/** The file's own header for each of our names. A blank one says that the file has no such column. */
export type Mapping = Partial<Record<ColumnName, string>>;

export const COLUMN_NAMES: ColumnName[] = [...new Set(Object.values(COLUMNS).flat())];

export const DATE_COLUMNS: ColumnName[] = ['date', 'paid date'];

export const AMOUNT_COLUMNS: ColumnName[] = [
  'subtotal',
  'tax',
  'total',
  'paid',
  'balance',
  'change',
  'tip',
  'expense amount',
  ...LINE_COLUMNS.filter((name) => name !== 'item'),
];

/** Without one of these, a file has no lines. */
export const PRICE_COLUMNS: ColumnName[] = ['unit price', 'line total'];

/** A file needs one column of each list. */
export const REQUIRED: Record<FileKind, ColumnName[][]> = {
  sales: [['number'], ['date'], ['total', ...PRICE_COLUMNS]],
  lines: [['number'], PRICE_COLUMNS],
  expenses: [['date'], ['expense amount']],
};
