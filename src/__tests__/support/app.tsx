// Runs the whole app, and handles it by what a user can see and tap.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { FlatList, I18nManager } from 'react-native';
import { PASSWORD } from '../../../server/__tests__/support/stores';
import { device, server } from './device';

// Loaded on first use, once the mocks are in place.
const load = (path) => jest.requireActual(`../../${path}`);

/** Lets time pass, a step at a time, so that the app can answer each timer before the next. */
export async function wait(milliseconds = 60) {
  for (let step = 0; step < 3; step++) await act(() => jest.advanceTimersByTimeAsync(milliseconds / 3));
}

/** Kills the app: its memory goes, and the device and the server keep what they hold. */
export async function quit() {
  const [keychain, { offline, calls }] = [{ ...device.keychain }, server];
  Object.assign(server, { offline: true, calls: [] });
  load('state/auth').logOut();
  await jest.advanceTimersByTimeAsync(0);
  Object.assign(server, { offline, calls });
  Object.assign(device, { keychain, schemeOverride: 'unspecified', splashShown: true });
  for (const store of [load('state/session').useSession, load('state/preferences').usePreferences]) {
    store.setState(store.getInitialState());
  }
}

export function drawApp() {
  const { App } = load('../App');
  I18nManager.isRTL =
    device.rightToLeft.forced || (device.rightToLeft.allowed && device.languages[0].startsWith('ar'));
  device.reportedScheme = device.scheme;
  render(<App />);
}

export async function finishLaunch() {
  await act(async () => void load('state/launch').launch());
  await wait();
}

export async function start() {
  drawApp();
  await finishLaunch();
}

export async function restart() {
  screen.unmount();
  await quit();
  await start();
}

export async function press(role, name, scope = screen) {
  fireEvent.press(scope.getByRole(role, { name }));
  await wait();
}

export const tap = (name) => press('button', name);

export const tabs = () => screen.queryAllByTestId('tab');
export const tab = (name) => tabs().find((candidate) => textOf(candidate) === name);

export async function openTab(name) {
  fireEvent.press(tab(name));
  await wait();
}

export const choose = (name) => press('radio', name);

export async function pick(filter, option) {
  await tap(new RegExp(`^${filter}(:|$)`));
  await choose(option);
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export async function fillSignIn(tin, who = 'owner', password = PASSWORD) {
  await type('TIN', tin);
  await type('Email', `${who}@example.com`);
  await type('Password', password);
}

export async function signIn(who = 'owner', tin = '1234', password = PASSWORD) {
  await fillSignIn(tin, who, password);
  await tap('Sign in');
}

export async function startAs(who = 'owner', firstTab = undefined) {
  await start();
  await signIn(who);
  if (firstTab) await openTab(firstTab);
}

export const confirmLogOut = () =>
  press('button', 'Log out', within(screen.getByLabelText('Log out of this store?')));

export async function logOut() {
  await openTab('Settings');
  await tap('Log out');
  await confirmLogOut();
}

export async function pickRange(monthsBack, from, to) {
  await pick('Period', /Custom/);
  for (let month = 0; month < monthsBack; month++) await tap('Previous month');
  await tap(new RegExp(`^${from}`));
  await tap(new RegExp(`^${to}`));
  await tap('Apply');
}

/** All the text in an element, with bars between the pieces and no invisible direction marks. */
export function textOf(element) {
  const pieces = (node) =>
    typeof node === 'string' ? [node] : node.props['aria-hidden'] ? [] : node.children.flatMap(pieces);
  return pieces(element)
    .join('|')
    .replace(/[\u2060\u2066-\u2069]/g, '')
    .replace(/\u00a0/g, ' ');
}

export const textsOf = (testID) => screen.queryAllByTestId(testID).map(textOf);
export const rows = () => textsOf('record');
export const listTotals = () => textsOf('list-totals')[0];
export const page = () => screen.getByTestId('page');

export function tiles() {
  const all = screen.queryAllByRole('button', { name: /^(Invoices|Total \w+): / });
  return all.map((tile) => textOf(tile).split('|')[1]);
}

export async function openRow(text) {
  fireEvent.press(screen.getAllByTestId('record').find((row) => textOf(row).includes(text)));
  await wait();
}

/** The list on screen. It mounts only some rows, so what it has loaded is read from its props. */
function list() {
  let node = page();
  while (node && node.type !== FlatList) node = node.parent;
  return node?.props;
}

export const loadedIds = () => list().data?.map(({ id }) => id) ?? [];

/** There is no layout here, so the test says which row has scrolled into view. */
export async function scrollTo(index) {
  const viewableItems = [{ index: index < 0 ? loadedIds().length + index : index }];
  await act(async () => list().onViewableItemsChanged({ viewableItems }));
  await wait();
}

/** A list can only be pulled from its top. */
export async function pullToRefresh() {
  if (list()?.onViewableItemsChanged) await scrollTo(0);
  await act(async () => page().props.refreshControl.props.onRefresh());
  await wait();
}

export async function setOnline(online) {
  device.connected = online;
  server.offline = !online;
  await act(async () => device.tell('network', { isConnected: online }));
  await wait();
}

/** Leaves the app, lets `meanwhile` happen, and comes back. */
export async function goAway(meanwhile) {
  await act(async () => device.tell('appState', 'background'));
  meanwhile();
  await act(async () => {
    device.reportScheme();
    device.tell('appState', 'active');
  });
  await wait();
}
