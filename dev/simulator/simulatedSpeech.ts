import type { World } from './world';
import type { SpeechSynthesizer } from '../../src/types/device';

const CHARACTERS_PER_SECOND = 15;

/** Produces no audio. An utterance advances at `CHARACTERS_PER_SECOND` in simulated time. */
export class SimulatedSpeechSynthesizer implements SpeechSynthesizer {
  private endUtterance: (() => void) | null = null;

  constructor(private readonly world: World) {}

  speakText(text: string): Promise<void> {
    const durationS = text.length / CHARACTERS_PER_SECOND / this.world.getState().timeScale;
    return new Promise((resolve) => {
      this.endUtterance = resolve;
      setTimeout(resolve, durationS * 1000);
    });
  }

  async stopSpeech(): Promise<void> {
    this.endUtterance?.();
  }
}
