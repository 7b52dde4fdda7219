import { expect, it, vi } from 'vitest';

import { SimulatedSpeechSynthesizer } from './simulatedSpeech';
import { createWorld } from './world';
import { installFakeTimers } from '../../test/fakes/installFakeTimers';

const TEXT = 'In 100 metres, turn right, now';

installFakeTimers();

async function measureUtteranceMs(synthesizer: SimulatedSpeechSynthesizer) {
  const startMs = Date.now();
  const endMs = synthesizer.speakText(TEXT).then(() => Date.now());
  await vi.runAllTimersAsync();
  return (await endMs) - startMs;
}

it.each([
  [1, 2000],
  [20, 100],
])('speaks 30 characters at time scale %i in %i ms', async (timeScale, expectedMs) => {
  const synthesizer = new SimulatedSpeechSynthesizer(createWorld({ timeScale }));

  expect(await measureUtteranceMs(synthesizer)).toBe(expectedMs);
});

it('ends an utterance on stopSpeech', async () => {
  const synthesizer = new SimulatedSpeechSynthesizer(createWorld());
  setTimeout(() => synthesizer.stopSpeech(), 500);

  expect(await measureUtteranceMs(synthesizer)).toBe(500);
});
