import { formatPrompt, getPromptDurationS } from './formatPrompt';
import { getPromptPriority, SpeechQueue } from './speechQueue';
import type { VoicePrompt } from '../../domain/navigation';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { AppDependencies } from '../../types/dependencies';
import type { Milestone } from '../../types/navigation';
import type { ToastService } from '../toastService';

interface Dependencies extends Pick<
  AppDependencies,
  'appLifecycle' | 'haptics' | 'logger' | 'speechSynthesizer'
> {
  stores: Stores;
  toastService: Pick<ToastService, 'showToast'>;
}

/** Outputs guidance events as speech, haptic feedback and toasts. */
export class Announcer {
  private readonly speechQueue: SpeechQueue;

  constructor(private readonly dependencies: Dependencies) {
    this.speechQueue = new SpeechQueue(dependencies);
  }

  announcePrompt(prompt: VoicePrompt): void {
    const { voiceOn, routeUnits } = this.dependencies.stores.settings.getState();
    if (!voiceOn) return;
    this.speechQueue.enqueueText(getPromptPriority(prompt), formatPrompt(prompt, routeUnits));
  }

  /** Speaks `text` after every pending guidance prompt. */
  announceWarning(text: string): void {
    if (this.dependencies.stores.settings.getState().voiceOn) {
      this.speechQueue.enqueueText('warning', text);
    }
  }

  getPromptDurationS(prompt: VoicePrompt): number {
    return getPromptDurationS(prompt, this.dependencies.stores.settings.getState().routeUnits);
  }

  showMilestone(milestone: Milestone): void {
    const { toastService } = this.dependencies;
    toastService.showToast({
      message: messages.navigation.milestoneToast(milestone),
      tone: 'milestone',
      isDeferrable: true,
    });
    this.playFeedback('success');
  }

  signalOffRoute(): void {
    this.playFeedback('warning');
  }

  discardPendingPrompt(): void {
    this.speechQueue.discardPendingText('turn');
  }

  stopSpeech(): void {
    this.speechQueue.stopSpeech();
  }

  /** Excepts the `offRoute` prompt, which a fast response would otherwise interrupt. */
  stopOldRouteSpeech(): void {
    this.speechQueue.stopSpeechExcept('offRoute');
  }

  waitForSpeechEnd(): Promise<void> {
    return this.speechQueue.waitUntilIdle();
  }

  private playFeedback(type: 'success' | 'warning'): void {
    const { haptics, logger } = this.dependencies;
    haptics.playFeedback(type).catch((error: unknown) => {
      logger.logError(`Failed to play ${type} haptic feedback`, error);
    });
  }
}
