import type { VoicePrompt } from '../../domain/navigation';
import { messages } from '../../i18n';
import type { AppDependencies } from '../../types/dependencies';
import { runInForeground } from '../runInForeground';
import type { ToastService } from '../toastService';

/** Highest first. Only the newest text of each priority is pending. */
const PRIORITIES = ['offRoute', 'status', 'turn', 'warning', 'milestone'] as const;
type SpeechPriority = (typeof PRIORITIES)[number];

interface Dependencies extends Pick<
  AppDependencies,
  'appLifecycle' | 'logger' | 'speechSynthesizer'
> {
  toastService: Pick<ToastService, 'showToast'>;
}

export function getPromptPriority({ kind }: VoicePrompt): SpeechPriority {
  if (kind === 'milestone' || kind === 'offRoute') return kind;
  return kind === 'depart' || kind === 'uTurn' ? 'status' : 'turn';
}

/** Speaks one utterance at a time. New text does not interrupt the utterance in progress. */
export class SpeechQueue {
  private readonly pendingTexts = new Map<SpeechPriority, string>();
  private activeCall: Promise<void> | null = null;
  /** Null unless `activeCall` is an utterance. */
  private activePriority: SpeechPriority | null = null;
  private hasReportedFailure = false;

  constructor(private readonly dependencies: Dependencies) {}

  enqueueText(priority: SpeechPriority, text: string): void {
    this.pendingTexts.set(priority, text);
    if (this.activeCall === null) this.speakNextText();
  }

  discardPendingText(priority: SpeechPriority): void {
    this.pendingTexts.delete(priority);
  }

  /**
   * Text enqueued afterwards is deferred until the engine has stopped, so it is not interrupted.
   */
  stopSpeech(): void {
    this.pendingTexts.clear();
    this.activePriority = null;
    void this.awaitEngineCall(this.dependencies.speechSynthesizer.stopSpeech());
  }

  /** As `stopSpeech`, but an utterance of `priority` that is in progress finishes. */
  stopSpeechExcept(priority: SpeechPriority): void {
    if (this.activePriority === priority) this.pendingTexts.clear();
    else this.stopSpeech();
  }

  /** Resolves when no utterance is playing or pending. */
  async waitUntilIdle(): Promise<void> {
    while (this.activeCall !== null) await Promise.allSettled([this.activeCall]);
  }

  private speakNextText(): void {
    for (const priority of PRIORITIES) {
      const text = this.pendingTexts.get(priority);
      if (text === undefined) continue;
      this.pendingTexts.delete(priority);
      this.activePriority = priority;
      void this.awaitEngineCall(this.dependencies.speechSynthesizer.speakText(text));
      return;
    }
  }

  private async awaitEngineCall(call: Promise<void>): Promise<void> {
    const isUtterance = this.activePriority !== null;
    this.activeCall = call;
    try {
      await call;
      if (isUtterance) this.hasReportedFailure = false;
    } catch (error) {
      this.reportFailure(error);
    }
    if (this.activeCall !== call) return;
    this.activeCall = null;
    this.activePriority = null;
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
