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
  /** What the user answers in the system's permission prompts. */
  foregroundAnswer: LocationPermission = 'whileUsing';
  backgroundAnswer: LocationPermission = 'always';
  updateMode: LocationUpdateMode = 'off';
  /** A stalled source delivers nothing until `restartUpdates` is called. */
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
    this.access = { ...this.access, permission: this.foregroundAnswer };
  }

  async requestBackgroundPermission() {
    this.access = { ...this.access, permission: this.backgroundAnswer };
  }

  /** Delivers one batch, unless updates are off or stalled. */
  async deliverFixes(fixes: LocationFix[]) {
    if (this.updateMode !== 'off' && !this.isStalled) await this.fixHandler?.(fixes);
  }
}
