import { expect, it } from 'vitest';

import { createLicenseCatalog } from './licenseCatalog';
import { dependencies } from '../../package.json';
import { packages } from '../../src/components/about/licenses.json';

it('lists every third-party dependency; `npm run licenses` adds new ones', () => {
  const expectedNames = Object.keys(dependencies).filter((name) => !name.startsWith('@pacenote/'));
  expect(packages.map(({ name }) => name)).toEqual(expect.arrayContaining(expectedNames));
});

it('stores a paragraph once when texts wrap it differently', () => {
  const catalog = createLicenseCatalog([
    { name: 'b', license: 'MIT', text: 'Copyright B\r\n\r\nPermission is\r\ngranted\r\n' },
    { name: 'a', license: 'MIT', text: 'Copyright A\n\nPermission\nis granted' },
  ]);
  expect(catalog).toEqual({
    packages: [
      { name: 'a', license: 'MIT', paragraphIndexes: [0, 1] },
      { name: 'b', license: 'MIT', paragraphIndexes: [2, 1] },
    ],
    paragraphs: ['Copyright A', 'Permission is granted', 'Copyright B'],
  });
});
