import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import * as app from '../support/app';
import { server } from '../support/device';

const usual = Dimensions.get('window');
const setWindow = (window) => Dimensions.set({ window: { ...usual, ...window } });
const sizeOf = (text) => StyleSheet.flatten(text.props.style).fontSize;

beforeEach(() => setWindow({ width: 320, height: 568, fontScale: 2 }));

test('size and line height grow together, and the system scales neither again', async () => {
  setWindow({ width: 390, height: 844, fontScale: 1.3 });
  await app.startAs('owner', 'Invoices');
  expect(screen.getByText('Layla Haddad')).toHaveStyle({ fontSize: 16 * 1.3, lineHeight: 24 * 1.3 });
  const texts = screen.root.findAll(({ type }) => type === 'Text' || type === 'TextInput');
  const worded = texts.filter((text) => text.type === 'TextInput' || app.textOf(text));
  expect(worded.length).toBeGreaterThan(10);
  expect(worded.filter(({ props }) => props.allowFontScaling !== false).map(app.textOf)).toEqual([]);
});

test('an amount in the billions is no smaller than its label, and a count keeps its size', async () => {
  await app.start();
  await app.signIn('owner', '5678');
  const [amount] = screen.getAllByText('LBP 9,876,543,210.00');
  expect(sizeOf(amount)).toBeGreaterThanOrEqual(sizeOf(screen.getByText('Total invoiced')));
  expect(sizeOf(screen.getByText('1'))).toBe(44);
});

test("an invoice number too long for the header stands in the card, at the reader's size", async () => {
  const number = 'A7F3C9E1B2D84F60A5C7E9B1D3F5A7C9E0B2';
  server.store().invoices[0].number = number;
  await app.startAs('owner', 'Invoices');
  await app.openRow(number);
  expect(screen.getByRole('heading', { name: 'Invoice' })).toBeVisible();
  expect(sizeOf(screen.getByText(number))).toBe(28);
});
