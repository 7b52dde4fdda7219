import { expect, it, jest } from '@jest/globals';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoFileAccess } from './expoFileAccess';
import { FakeLogger } from '../../test/fakes/fakeDevices';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareText(text: string) {
  await createExpoFileAccess(new FakeLogger()).shareFile({
    name: 'log.csv',
    mimeType: 'text/csv',
    text,
  });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it('passes a file with the text to the share sheet', async () => {
  const file = await shareText('Date,Title');
  expect(await file.text()).toBe('Date,Title');
});

it('deletes a shared file at the next launch', async () => {
  const file = await shareText('Date,Title');
  createExpoFileAccess(new FakeLogger());
  expect(file.exists).toBe(false);
});
