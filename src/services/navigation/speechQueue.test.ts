import { setImmediate as waitForNextTick } from 'node:timers/promises';

import { expect, it, vi } from 'vitest';

import { SpeechQueue } from './speechQueue';
import {
  FakeAppLifecycle,
  FakeLogger,
  FakeSpeechSynthesizer,
} from '../../../test/fakes/fakeDevices';

/** A queue with the utterance "First" in progress. */
function createBusyQueue() {
  const logger = new FakeLogger();
  const speechSynthesizer = new FakeSpeechSynthesizer();
  const toastService = { showToast: vi.fn() };
  const appLifecycle = new FakeAppLifecycle();
  const queue = new SpeechQueue({ appLifecycle, logger, speechSynthesizer, toastService });
  speechSynthesizer.isManual = true;
  queue.enqueueText('turn', 'First');

  async function finishAllUtterances() {
    speechSynthesizer.isManual = false;
    speechSynthesizer.finishUtterance();
    await waitForNextTick();
    return speechSynthesizer.spokenTexts;
  }
  return { finishAllUtterances, logger, queue, speechSynthesizer, toastService };
}

it('does not interrupt the utterance in progress', async () => {
  const { queue, speechSynthesizer } = createBusyQueue();

  queue.enqueueText('turn', 'Second');
  await waitForNextTick();

  expect(speechSynthesizer).toMatchObject({ spokenTexts: ['First'], stopCount: 0 });
});

it('keeps only the newest turn pending', async () => {
  const { finishAllUtterances, queue } = createBusyQueue();

  queue.enqueueText('turn', 'Older');
  queue.enqueueText('turn', 'Newer');

  expect(await finishAllUtterances()).toEqual(['First', 'Newer']);
});

it.each([
  ['turn', 'milestone'],
  ['milestone', 'turn'],
])('speaks the turn first when a %s is followed by a %s', async (...priorities) => {
  const { finishAllUtterances, queue } = createBusyQueue();

  for (const priority of priorities) queue.enqueueText(priority, priority);

  expect(await finishAllUtterances()).toEqual(['First', 'turn', 'milestone']);
});

it('drops every pending text when it is stopped', async () => {
  const { finishAllUtterances, queue } = createBusyQueue();
  queue.enqueueText('milestone', 'Pending');

  queue.stopSpeech();

  expect(await finishAllUtterances()).toEqual(['First']);
});

it('defers new text until the engine has stopped', async () => {
  const { finishAllUtterances, queue, speechSynthesizer } = createBusyQueue();
  let resolveStop;
  speechSynthesizer.stopSpeech = () => new Promise((resolve) => (resolveStop = resolve));
  queue.stopSpeech();
  queue.enqueueText('status', 'New route');
  expect(await finishAllUtterances()).toEqual(['First']);

  resolveStop();

  expect(await finishAllUtterances()).toEqual(['First', 'New route']);
});

it('logs an engine failure and speaks the next text', async () => {
  const { finishAllUtterances, logger, queue, speechSynthesizer } = createBusyQueue();
  vi.spyOn(speechSynthesizer, 'speakText').mockRejectedValueOnce(new Error('No voice installed'));

  queue.enqueueText('turn', 'Fails');
  queue.enqueueText('milestone', 'Next');

  expect(await finishAllUtterances()).toEqual(['First', 'Next']);
  expect(logger.errors).toHaveLength(1);
});

it('shows one toast for consecutive engine failures', async () => {
  const { finishAllUtterances, queue, speechSynthesizer, toastService } = createBusyQueue();
  vi.spyOn(speechSynthesizer, 'speakText').mockRejectedValue(new Error('No voice installed'));

  queue.enqueueText('turn', 'Fails');
  queue.enqueueText('milestone', 'Fails too');
  await finishAllUtterances();

  expect(toastService.showToast).toHaveBeenCalledOnce();
});

it('shows one toast for two engine failures with a successful stop between them', async () => {
  const { finishAllUtterances, queue, speechSynthesizer, toastService } = createBusyQueue();
  vi.spyOn(speechSynthesizer, 'speakText').mockRejectedValue(new Error('No voice installed'));
  queue.enqueueText('turn', 'Fails');
  await finishAllUtterances();

  queue.stopSpeech();
  queue.enqueueText('turn', 'Fails too');
  await finishAllUtterances();

  expect(toastService.showToast).toHaveBeenCalledOnce();
});

it.each([
  { priority: 'turn', stopCount: 0 },
  { priority: 'offRoute', stopCount: 1 },
])('stops a turn $stopCount times when $priority is excepted', ({ priority, stopCount }) => {
  const { queue, speechSynthesizer } = createBusyQueue();

  queue.stopSpeechExcept(priority);

  expect(speechSynthesizer.stopCount).toBe(stopCount);
});
