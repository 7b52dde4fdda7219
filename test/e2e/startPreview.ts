import { once } from 'node:events';

import { withPreviewServer } from '../../dev/browser/automation/previewServer';

void withPreviewServer(undefined, async (appUrl) => {
  console.log(`Preview at ${appUrl}`);
  await once(process, 'SIGTERM');
});
