import { randomUUID } from 'node:crypto';

import { messages } from '../../../src/i18n';
import { serializeBackup } from '../../../src/services/backup/backupFormat';
import type { AppDriver } from '../../browser/automation/appDriver';
import { buildSampleDrives } from '../../simulator/sampleDrives';
import type { Scenario, Step } from '../scenario';

const { backup, common } = messages;

const BACKUP_TEXT = serializeBackup(
  {
    settings: { voiceOn: false },
    savedPlaces: [{ id: 'home', label: 'Home', name: 'Home', address: '', lat: 47.14, lon: 9.52 }],
    drives: buildSampleDrives(randomUUID, Date.now()),
  },
  new Date().toISOString(),
);

async function restoreNextBackup(app: AppDriver, closeLabel: string, text: string): Promise<void> {
  await app.dialog.pressButton(closeLabel);
  await app.restoreBackup(text);
}

const steps: Step[] = [
  {
    name: 'backup-rows',
    action: ({ phone }) =>
      phone
        .getText(backup.restore.title)
        .evaluate((row) => row.scrollIntoView({ block: 'center' })),
    expectedText: backup.restore.subtitle,
  },
  {
    name: 'backup-restored',
    action: (app) => app.restoreBackup(BACKUP_TEXT),
    expectedText: backup.restored.title,
    area: 'dialog',
  },
  {
    name: 'backup-up-to-date',
    action: (app) => restoreNextBackup(app, common.done, BACKUP_TEXT),
    expectedText: backup.restored.unchangedTitle,
    area: 'dialog',
  },
  {
    name: 'backup-rejected',
    action: (app) => restoreNextBackup(app, common.done, BACKUP_TEXT.slice(0, 500)),
    expectedText: backup.failures.malformed.title,
    area: 'dialog',
  },
  {
    name: 'backup-in-progress',
    action: async (app) => {
      await app.dialog.pressButton(common.close);
      await app.pressWithTimersPaused(backup.backUp.title);
    },
    expectedText: backup.backUp.inProgress,
  },
];

export const backupScenarios: Scenario[] = [{ initialUrl: '/settings', steps }];
