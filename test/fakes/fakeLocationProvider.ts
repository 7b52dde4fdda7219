import type {
  FixHandler,
  LocationAccess,
  LocationFix,
  LocationPermission,
  LocationProvider,
  LocationUpdateMode,
} from '../../src/types/location';

export class FakeLocationProvider implements LocationProvider {
  access: LocationAccess = { permission: 'always', isPrecise: true, isServiceEnabled: true };
  /** The permission that each system prompt results in. */
  foregroundPromptResult: LocationPermission = 'whileUsing';
  backgroundPromptResult: LocationPermission = 'always';
  updateMode: LocationUpdateMode = 'off';
  /** While true, `deliverFixes` delivers nothing. `restartUpdates` resets it. */
  isStalled = false;
  restartCount = 0;
  private fixHandler: FixHandler | null = null;

  setFixHandler(handler: FixHandler) {
    this.fixHandler = handler;
  }

  async setUpdateMode(mode: LocationUpdateMode) {
    this.updateMode = mode;
  }

  async restartUpdates() {
    this.restartCount += 1;
    this.isStalled = false;
  }

  async getAccess() {
    return this.access;
  }

  async requestForegroundPermission() {
    this.access = { ...this.access, permission: this.foregroundPromptResult };
  }

  async requestBackgroundPermission() {
    this.access = { ...this.access, permission: this.backgroundPromptResult };
  }

  /** Delivers one batch, unless updates are off or stalled. */
  async deliverFixes(fixes: LocationFix[]) {
    if (this.updateMode !== 'off' && !this.isStalled) await this.fixHandler?.(fixes);
  }
}
