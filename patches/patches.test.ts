import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import phoneManifest from '../dev/phone/package.json';
import appManifest from '../package.json';

const patchNames = readdirSync(__dirname).filter((name) => name.endsWith('.patch'));

describe.each(patchNames)('%s', (patchName) => {
  const [packageName] = patchName.split('+');

  it('is applied to the installed package', () => {
    const checkArguments = ['apply', '--reverse', '--check', `patches/${patchName}`];

    expect(() => execFileSync('git', checkArguments)).not.toThrow();
  });

  // Android otherwise links the package's prebuilt library, which does not contain the patch.
  it.each([appManifest, phoneManifest])('is built from source by $name', ({ expo }) => {
    expect(expo.autolinking.android.buildFromSource).toContain(packageName);
  });
});
