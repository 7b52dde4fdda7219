import type { VoicePrompt } from '../../domain/navigation';
import { messages } from '../../i18n';
import type { AppDependencies } from '../../types/dependencies';
import { runInForeground } from '../location/runInForeground';
import type { ToastService } from '../toastService';

/** Highest first. Only the newest text of each priority waits. */
const PRIORITIES = ['opening', 'turn', 'milestone'] as const;
type SpeechPriority = (typeof PRIORITIES)[number];

interface Dependencies extends Pick<
  AppDependencies,
  'appLifecycle' | 'logger' | 'speechSynthesizer'
> {
  toastService: Pick<ToastService, 'showToast'>;
}

export function getPromptPriority({ kind }: VoicePrompt): SpeechPriority {
  return kind === 'depart' || kind === 'uTurn' ? 'opening' : 'turn';
}

/** Speaks one sentence at a time, and lets the sentence in progress finish. */
export class SpeechQueue {
  private readonly waitingTexts = new Map<SpeechPriority, string>();
  private activeCall: Promise<void> | null = null;
  private hasReportedFailure = false;

  constructor(private readonly dependencies: Dependencies) {}

  enqueueText(priority: SpeechPriority, text: string): void {
    this.waitingTexts.set(priority, text);
    if (this.activeCall === null) this.speakNextText();
  }

  discardWaitingText(priority: SpeechPriority): void {
    this.waitingTexts.delete(priority);
  }

  /** Text enqueued afterwards waits for the engine to stop, so it is not cut off too. */
  stopSpeech(): void {
    this.waitingTexts.clear();
    void this.awaitEngineCall(this.dependencies.speechSynthesizer.stopSpeech());
  }

  /** Resolves when no utterance is playing or pending. */
  async waitUntilIdle(): Promise<void> {
    while (this.activeCall !== null) await Promise.allSettled([this.activeCall]);
  }

  private speakNextText(): void {
    for (const priority of PRIORITIES) {
      const text = this.waitingTexts.get(priority);
      if (text === undefined) continue;
      this.waitingTexts.delete(priority);
      void this.awaitEngineCall(this.dependencies.speechSynthesizer.speakText(text));
      return;
    }
  }

  private async awaitEngineCall(call: Promise<void>): Promise<void> {
    this.activeCall = call;
    try {
      await call;
      this.hasReportedFailure = false;
    } catch (error) {
      this.reportFailure(error);
    }
    if (this.activeCall !== call) return;
    this.activeCall = null;
    this.speakNextText();
  }

  /** Shows one toast for consecutive failures, once the app is in the foreground. */
  private reportFailure(error: unknown): void {
    const { appLifecycle, logger, toastService } = this.dependencies;
    logger.logError('The speech engine failed', error);
    if (this.hasReportedFailure) return;
    this.hasReportedFailure = true;
    runInForeground(appLifecycle, () => {
      toastService.showToast({ message: messages.navigation.voiceFailed, tone: 'error' });
    });
  }
}
