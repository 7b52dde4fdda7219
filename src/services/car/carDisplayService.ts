import isDeepEqual from 'fast-deep-equal';

import { CarController, type CarControllerDependencies } from './carController';
import { messages } from '../../i18n';
import { selectSubscriptionStatus, type SubscriptionStatus } from '../../stores/subscriptionState';
import type { CarAction, CarTemplate } from '../../types/car';
import type { AppDependencies } from '../../types/dependencies';
import type { LocationService } from '../location/locationService';
import type { SubscriptionService } from '../subscription/subscriptionService';

interface Dependencies
  extends CarControllerDependencies, Pick<AppDependencies, 'carSurface' | 'logger'> {
  locationService: LocationService;
  subscriptionService: SubscriptionService;
}

interface Connection {
  isEntitlementRefreshed: boolean;
  lastTemplate: CarTemplate | null;
}

/** Observes the car's connection and gates the display on the entitlement. */
export class CarDisplayService {
  private connection: Connection | null = null;
  /** Null, and nothing is sent, until a car is connected and its entitlement is refreshed. */
  private status: SubscriptionStatus | null = null;
  /** Exists only while `status` is `subscribed`, so a non-subscriber's actions call no service. */
  private controller: CarController | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** A car counts as disconnected until startup has restored the stored state. */
  async syncConnection(): Promise<void> {
    const { carSurface, stores, subscriptionService } = this.dependencies;
    const isConnected = carSurface.isConnected() && stores.startup.getState().status === 'ready';
    const connection = isConnected ? { isEntitlementRefreshed: false, lastTemplate: null } : null;
    this.connection = connection;
    this.updateAccess();
    if (connection === null) return;

    await subscriptionService.refreshEntitlement();
    connection.isEntitlementRefreshed = true;
    this.updateAccess();
  }

  async handleAction(action: CarAction): Promise<void> {
    await this.controller?.handleAction(action);
  }

  /** Creates or removes the controller when the subscription status has changed. */
  updateAccess(): void {
    const { locationService, stores, subscriptionService } = this.dependencies;
    const status = this.connection?.isEntitlementRefreshed
      ? selectSubscriptionStatus(stores.subscription.getState())
      : null;
    if (status === this.status) return;
    this.status = status;

    this.controller?.stopListening();
    this.controller = null;
    if (status === 'subscribed') {
      this.controller = new CarController(this.dependencies);
      this.controller.startListening((template) => this.sendTemplate(template));
    } else if (status !== null) {
      this.sendTemplate({ kind: 'message', text: messages.car.lockedMessages[status] });
    }
    subscriptionService.setUpgradePromptVisible(status === 'notSubscribed');
    void locationService.setConsumerActive('car', status === 'subscribed');
  }

  private sendTemplate(template: CarTemplate): void {
    const { carSurface, logger } = this.dependencies;
    if (this.connection === null || isDeepEqual(template, this.connection.lastTemplate)) return;
    try {
      carSurface.showTemplate(template);
      this.connection.lastTemplate = template;
    } catch (error) {
      // This runs inside a store update, so an exception would abort recording or guidance.
      logger.logError(`Failed to show car template of kind "${template.kind}"`, error);
    }
  }
}
