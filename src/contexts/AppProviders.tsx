import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext } from './AppContext';
import { ColorSchemeProvider } from './ColorSchemeContext';
import type { App } from '../services/createApp';

interface AppProvidersProps {
  app: App;
  children: ReactNode;
}

export function AppProviders({ app, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <AppContext value={app}>
        <ColorSchemeProvider>{children}</ColorSchemeProvider>
      </AppContext>
    </GestureHandlerRootView>
  );
}
