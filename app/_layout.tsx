export { CrashScreen as ErrorBoundary } from '../src/screens/CrashScreen';
export { RootLayout as default } from '../src/screens/RootLayout';

/** Keeps the tabs underneath a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
