import { beforeEach, expect, it, jest } from '@jest/globals';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { ExpoSpeechSynthesizer } from './expoSpeechSynthesizer';
import { FakeLogger } from '../../test/fakes/fakeDevices';
import { describeOnPlatform } from '../../test/platform';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

let logger: FakeLogger;
let synthesizer: ExpoSpeechSynthesizer;

/** `outcome` resolves to "resolved" or to the rejection's message. */
async function startUtterance(text = 'Turn left') {
  const outcome = synthesizer.speakText(text).then(
    () => 'resolved',
    (error: Error) => error.message,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, options: jest.mocked(Speech.speak).mock.lastCall?.[1] };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.mocked(setIsAudioActiveAsync).mockResolvedValue();
  logger = new FakeLogger();
  synthesizer = new ExpoSpeechSynthesizer(logger);
});

it('speaks in the language of the text catalog', async () => {
  const language = Platform.OS === 'android' ? 'en' : 'en-GB';

  await startUtterance('Turn left');

  expect(Speech.speak).toHaveBeenCalledWith('Turn left', expect.objectContaining({ language }));
});

it.each(['onDone', 'onStopped'] as const)('resolves on %s', async (callbackName) => {
  const { outcome, options } = await startUtterance();

  options[callbackName]();

  expect(await outcome).toBe('resolved');
});

it('rejects when the engine reports an error', async () => {
  const { outcome, options } = await startUtterance();

  options.onError(new Error('no engine'));

  expect(await outcome).toBe('no engine');
});

it('rejects when the engine never reports the end', async () => {
  const { outcome } = await startUtterance();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toMatch('did not end within');
});

it('clears the engine queue after a timeout', async () => {
  await startUtterance();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

it('resolves on stopSpeech without a callback from the engine', async () => {
  const { outcome } = await startUtterance();

  await synthesizer.stopSpeech();

  expect(await outcome).toBe('resolved');
});

it('skips an utterance that is stopped before it starts', async () => {
  await Promise.all([synthesizer.speakText('Turn left'), synthesizer.stopSpeech()]);

  expect(Speech.speak).not.toHaveBeenCalled();
});

it('speaks an utterance requested directly after stopSpeech', async () => {
  await startUtterance('Turn left');

  void synthesizer.stopSpeech();
  await startUtterance('Turn right');

  expect(Speech.speak).toHaveBeenLastCalledWith('Turn right', expect.anything());
});

describeOnPlatform('ios', () => {
  it('configures the audio session for a locked or silenced phone', async () => {
    await startUtterance();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
  });

  it('keeps the audio session active during the utterance', async () => {
    await startUtterance();

    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(true);
  });

  it.each(['onDone', 'onStopped', 'onError'] as const)(
    'ends ducking on %s',
    async (callbackName) => {
      const { outcome, options } = await startUtterance();

      options[callbackName](new Error('no engine'));
      await outcome;

      expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
    },
  );

  it('ends in mixWithOthers even when the session fails to deactivate', async () => {
    const { outcome, options } = await startUtterance();
    jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('session busy'));

    options.onDone();
    await outcome;

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
    );
  });

  it('speaks even when the audio session fails to activate', async () => {
    jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('session busy'));

    await startUtterance();

    expect(Speech.speak).toHaveBeenCalledTimes(1);
    expect(logger.errors).toHaveLength(1);
  });
});

describeOnPlatform('android', () => {
  it('leaves the audio mode unchanged', async () => {
    await startUtterance();

    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });
});
