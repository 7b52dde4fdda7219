import type { ComponentType, PropsWithChildren } from 'react';

import { applyStandIns, type Platform } from './standIns';
import { StandInsContext } from './StandInsContext';
import { registerApp } from '../../src/registerApp';
import type { App } from '../../src/services/createApp';

/** Starts the app on `platform` and the stand-ins. `Shell` lays the panel out around the app. */
export function registerDevApp(platform: Platform, Shell: ComponentType<PropsWithChildren>): void {
  const { dependencies, standIns } = applyStandIns(platform);
  const app: App = registerApp(dependencies, ({ children }) => (
    <StandInsContext value={{ ...standIns, database: app.database }}>
      <Shell>{children}</Shell>
    </StandInsContext>
  ));
  void standIns.simulator.startSimulation(app);
}
