import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { SearchThread } from './searchThread';
import { writeSearchIndex } from './writeSearchIndex';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';

const directory = new TemporaryDirectory();
let thread: SearchThread;

beforeAll(async () => {
  const databasePath = directory.createPath();
  await writeSearchIndex(databasePath, []);
  thread = new SearchThread(databasePath);
  await thread.listLocalities();
});
afterAll(async () => {
  await thread.close();
  directory.remove();
});

describe('SearchThread', () => {
  it('leaves the event loop free while searches are pending', async () => {
    const request = { q: 'mistyped street, unknown town, state', limit: 10 };
    const searches = Promise.all(Array.from({ length: 30 }, () => thread.findPlaces(request)));

    const firstEvent = await Promise.race([searches, yieldToEventLoop('event loop turn')]);

    expect(firstEvent).toBe('event loop turn');
    await searches;
  });
});
