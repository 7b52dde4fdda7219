import '@expo/metro-runtime';
import 'maplibre-gl/dist/maplibre-gl.css';
import './page.css';

import { createBrowserPlatform } from './browserPlatform';
import { BrowserShell } from './BrowserShell';
import { readAppConfig } from '../../src/config/appConfig';
import { registerDevApp } from '../panel/registerDevApp';

registerDevApp(createBrowserPlatform(readAppConfig({ allowCleartext: true })), BrowserShell);
