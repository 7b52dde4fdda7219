import { File } from 'expo-file-system';
import type { PropsWithChildren, ReactElement } from 'react';

import { createPhoneDependencies } from '../../src/adapters/createPhoneDependencies';
import { readAppConfig } from '../../src/config/appConfig';
import { PanelDrawer } from '../panel/PanelDrawer';
import { registerDevApp } from '../panel/registerDevApp';

async function pickTextFile(): Promise<string | null> {
  const { result: file } = await File.pickFileAsync();
  return file?.text() ?? null;
}

function PhoneShell({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <PanelDrawer />
    </>
  );
}

const config = readAppConfig({ allowCleartext: true });
registerDevApp({ ...createPhoneDependencies(config), pickTextFile }, PhoneShell);
