import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { AppRoutes } from './AppRoutes';
import { AppProviders } from './contexts/AppProviders';
import { type App, createApp } from './services/createApp';
import type { AppDependencies } from './types/dependencies';

/**
 * Starts the services and registers the root component. `Wrapper` renders around the routes and
 * inside the providers.
 */
export function registerApp(
  dependencies: AppDependencies,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): App {
  const app = createApp(dependencies);

  function Root(): ReactElement {
    return (
      <AppProviders app={app}>
        <Wrapper>
          <AppRoutes />
        </Wrapper>
      </AppProviders>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  void app.startupService.startApp();
  registerRootComponent(Root);
  return app;
}
