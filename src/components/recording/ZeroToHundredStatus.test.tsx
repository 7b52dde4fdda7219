import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { pressButton, simulateDriving } from '../../../test/screens/actions';
import { renderLocatedApp } from '../../../test/screens/journeys';

it('shows the best 0–60 time beside the best 0–100 time with the mph setting', async () => {
  const app = await renderLocatedApp();
  await act(() => app.settingsService.updateSetting('speedUnit', 'mph'));
  await pressButton('Record');

  await simulateDriving(app, [0, 0, 20, 40, 60, 80, 100, 120]);

  expect(screen.getByText('Best 4.7 s · 4.9 s')).toBeOnTheScreen();
});
