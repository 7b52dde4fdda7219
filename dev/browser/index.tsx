import '@expo/metro-runtime';
import 'maplibre-gl/dist/maplibre-gl.css';
import './page.css';

import { createBrowserPlatform } from './browserPlatform';
import { BrowserShell } from './BrowserShell';
import { applyFault } from './faults';
import { readAppConfig } from '../../src/config/appConfig';
import { registerDevApp } from '../panel/registerDevApp';

const platform = createBrowserPlatform(readAppConfig({ allowCleartext: true }));
const fault = new URLSearchParams(location.search).get('fault');
registerDevApp(fault === null ? platform : applyFault(platform, fault), BrowserShell);
