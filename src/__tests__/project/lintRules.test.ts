import { spawnSync } from 'node:child_process';

function linesRefused(lines, reason) {
  const args = ['eslint', '--stdin', '--stdin-filename', 'src/screens/Planted.tsx', '--format', 'json'];
  const [{ messages }] = JSON.parse(spawnSync('npx', args, { input: lines.join('\n') }).stdout);
  return messages.filter(({ message }) => message.startsWith(reason)).map(({ line }) => line);
}

test('a colour written outside the palettes is a lint error', () => {
  const lines = [
    "export const hex = '#2196F3';",
    'export const mixed = `rgba(0, 0, 0, ${0.5})`;',
    "export const style = { backgroundColor: 'white' };",
    'export const shape = <Rect fill="red" />;',
    'export const role = <AppText color="primary" />;',
  ];
  expect(linesRefused(lines, 'Colours belong')).toEqual([1, 2, 3, 4]);
});

test('a bare space between elements is a lint error', () => {
  const lines = [
    "export const inView = <View>{' '}<Icon /></View>;",
    "export const inFragment = <>{' '}<Icon /></>;",
    'export const unbraced = <View><Icon /> <Icon /></View>;',
    "export const asProp = <Field hint={' '} />;",
  ];
  expect(linesRefused(lines, 'A bare space')).toEqual([1, 2, 3]);
});
