import { type ReactElement, useState } from 'react';

import { useAppStore } from '../../contexts/AppContext';
import { messages } from '../../i18n';
import { Dialog } from '../ui';

/** States how many drives the repair of a damaged database recovered. */
export function RepairResultDialog(): ReactElement | null {
  const driveCount = useAppStore('startup', (state) => state.repairedDriveCount);
  const [isVisible, setIsVisible] = useState(true);
  if (driveCount === null) return null;
  const { title, body } = messages.app.databaseRepaired;

  return (
    <Dialog
      isVisible={isVisible}
      icon="bandage-outline"
      title={title(driveCount)}
      body={body}
      confirmLabel={messages.common.done}
      cancelLabel={null}
      onConfirm={() => setIsVisible(false)}
      onCancel={() => setIsVisible(false)}
    />
  );
}
