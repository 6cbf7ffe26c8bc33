import { spawnSync } from 'node:child_process';

test('a colour written outside the palettes is a lint error', () => {
  const lines = [
    "export const hex = '#2196F3';",
    'export const mixed = `rgba(0, 0, 0, ${0.5})`;',
    "export const style = { backgroundColor: 'white' };",
    'export const shape = <Rect fill="red" />;',
    'export const role = <AppText color="primary" />;',
  ];
  const args = ['eslint', '--stdin', '--stdin-filename', 'src/screens/Planted.tsx', '--format', 'json'];
  const [{ messages }] = JSON.parse(spawnSync('npx', args, { input: lines.join('\n') }).stdout);
  expect(
    messages.filter(({ message }) => message.startsWith('Colours belong')).map(({ line }) => line),
  ).toEqual([1, 2, 3, 4]);
});
