import { formatPrompt } from './formatPrompt';
import { getPromptPriority, SpeechQueue } from './speechQueue';
import type { VoicePrompt } from '../../domain/navigation';
import { messages } from '../../i18n';
import type { Stores } from '../../stores';
import type { AppDependencies } from '../../types/dependencies';
import type { Milestone } from '../../types/navigation';
import type { ToastService } from '../toastService';

export interface AnnouncerDependencies extends Pick<
  AppDependencies,
  'appLifecycle' | 'haptics' | 'logger' | 'speechSynthesizer'
> {
  stores: Stores;
  toastService: Pick<ToastService, 'showToast'>;
}

/** Tells the driver of guidance events by voice, vibration and toast. */
export class Announcer {
  private readonly speechQueue: SpeechQueue;

  constructor(private readonly dependencies: AnnouncerDependencies) {
    this.speechQueue = new SpeechQueue(dependencies);
    dependencies.stores.settings.subscribe((settings, previousSettings) => {
      if (previousSettings.voiceOn && !settings.voiceOn) this.stopSpeech();
    });
  }

  announcePrompt(prompt: VoicePrompt): void {
    const { voiceOn, routeUnits } = this.dependencies.stores.settings.getState();
    if (!voiceOn) return;
    this.speechQueue.enqueueText(getPromptPriority(prompt), formatPrompt(prompt, routeUnits));
  }

  announceMilestone(milestone: Milestone): void {
    const { stores, toastService } = this.dependencies;
    toastService.showToast({
      message: messages.navigation.milestoneToast(milestone),
      tone: 'milestone',
    });
    this.playFeedback('success');
    if (stores.settings.getState().voiceOn) {
      this.speechQueue.enqueueText('milestone', messages.voice.milestone(milestone));
    }
  }

  announceOffRoute(): void {
    this.playFeedback('warning');
  }

  discardWaitingPrompt(): void {
    this.speechQueue.discardWaitingText('turn');
  }

  stopSpeech(): void {
    this.speechQueue.stopSpeech();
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
