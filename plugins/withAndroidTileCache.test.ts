import { list } from 'tar';
import { expect, it } from 'vitest';

import { withAndroidTileCache } from './withAndroidTileCache';

/** The file from which `expo prebuild` generates the Android project's application class. */
async function readTemplateSource() {
  const chunks: Buffer[] = [];
  await list({
    file: 'node_modules/expo/template.tgz',
    filter: (entryPath) => entryPath.endsWith('/MainApplication.kt'),
    onReadEntry: (entry) => entry.on('data', (chunk) => chunks.push(chunk)),
  });
  return Buffer.concat(chunks).toString();
}

async function applyPlugin(contents: string): Promise<string> {
  const config = withAndroidTileCache({ name: 'Pacenote', slug: 'pacenote' });
  const modConfig = { ...config, modRequest: {}, modResults: { contents } };
  return (await config.mods.android.mainApplication(modConfig)).modResults.contents;
}

it('installs the cache in onCreate, before React Native loads', async () => {
  const source = await applyPlugin(await readTemplateSource());

  expect(source).toMatch(
    /super\.onCreate\(\).*HttpResponseCache\.install.*loadReactNative\(this\)/s,
  );
});

it('is idempotent', async () => {
  const source = await applyPlugin(await readTemplateSource());

  expect(await applyPlugin(source)).toBe(source);
});
