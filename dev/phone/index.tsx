import type { PropsWithChildren, ReactElement } from 'react';

import { createPhoneDependencies } from '../../src/adapters/createPhoneDependencies';
import { readAppConfig } from '../../src/config/appConfig';
import { PanelDrawer } from '../panel/PanelDrawer';
import { registerDevApp } from '../panel/registerDevApp';

function PhoneShell({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <PanelDrawer />
    </>
  );
}

const config = readAppConfig({ allowCleartext: true });
registerDevApp(createPhoneDependencies(config), PhoneShell);
