import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

// A relative context, unlike expo-router's own entry, finds app/ from every entry point. It has
// its own module so that Fast Refresh of a route does not run registerApp again.
const routeContext = require.context('../app');

export function AppRoutes(): ReactElement {
  return <ExpoRoot context={routeContext} />;
}
