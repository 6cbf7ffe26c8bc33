import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { installation } from './support/command';
import { clientOf } from './support/inProcess';

test("the packed tarball, with only its declared dependencies, imports the manual's store file and serves the app", async () => {
  const scratch = installation();
  const env = { ...process.env, STORE_COMPANION_INSTALLING: '1' };
  const tarball = execFileSync('npm', ['pack', '--silent', '--pack-destination', scratch.folder], {
    env,
    encoding: 'utf8',
  });
  execFileSync('tar', ['-xzf', tarball.trim()], { cwd: scratch.folder });
  const { bin, dependencies } = JSON.parse(
    readFileSync(join(scratch.folder, 'package/package.json'), 'utf8'),
  );
  // Linked rather than installed, which would compile SQLite again.
  for (const name of Object.keys(dependencies)) {
    const link = join(scratch.folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve('node_modules', name), link);
  }

  const shop = installation(join(scratch.folder, 'package', bin['store-companion']));
  try {
    const example = JSON.parse(/```json\n(.*?)```/s.exec(readFileSync('docs/store-file.md', 'utf8'))[1]);
    await shop.load(example);
    const { address } = await shop.serve();
    const api = clientOf(address);
    const { idToken } = (await api.signIn('owner', { password: example.users[0].password })).body;
    expect((await api.get(idToken, '/invoices')).body.items).toMatchObject([
      { remaining: 26.6, status: 'partial' },
    ]);

    const scripts = [...(await (await fetch(address)).text()).matchAll(/<script src="(.*?)"/g)];
    expect(await Promise.all(scripts.map(async ([, path]) => (await fetch(address + path)).status))).toEqual([
      200, 200,
    ]);
  } finally {
    await shop.close();
    await scratch.close();
  }
});
