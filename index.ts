import { createPhoneDependencies } from './src/adapters/createPhoneDependencies';
import { readAppConfig } from './src/config/appConfig';
import { registerApp } from './src/registerApp';

registerApp(createPhoneDependencies(readAppConfig({ allowCleartext: false })));
