import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Path } from 'react-native-svg';

import { buildDrive } from '../../test/builders/drives';
import { repeatSpeed } from '../../test/builders/fixes';
import { advanceTime, fastForwardDriving, pressButton } from '../../test/screens/actions';
import { renderLocatedApp, startTrip } from '../../test/screens/journeys';
import { listRowDistances, renderAppWithDrives } from '../../test/screens/logActions';
import type { Drive } from '../types/drive';

function renderSummary(overrides: Partial<Drive> = {}, otherDrives: Drive[] = []) {
  return renderAppWithDrives([buildDrive(overrides), ...otherDrives], '/drive/drive');
}

describe('statistics', () => {
  it('shows the date and every statistic of the drive', async () => {
    await renderSummary();
    expect(screen.getByText('Fri 10 Jan 2025')).toBeOnTheScreen();
    expect(screen.getByText('9:08–9:40')).toBeOnTheScreen();
    expect(screen.getByText('15.45 mi')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/: /).map(({ props }) => props['aria-label'])).toEqual([
      'Distance: 24.86 km',
      'Top speed: 112 km/h',
      'Average: 57 km/h',
      '0–100 km/h: 7.8 s',
      'Duration: 32:04',
      'Moving: 26:10',
      'Stoppage: 5:54',
    ]);
  });

  it('shows a dash for a drive without a 0–100 run', async () => {
    await renderSummary({ zeroToHundredS: null });
    expect(screen.getByLabelText('0–100 km/h: —')).toBeOnTheScreen();
  });

  it('shows speeds in mph and the 0–60 time with the mph setting', async () => {
    const app = await renderSummary();
    await act(() => app.settingsService.updateSetting('speedUnit', 'mph'));
    const stats = screen.getAllByLabelText(/mph|km\/h/);
    expect(stats.map(({ props }) => props['aria-label'])).toEqual([
      'Top speed: 70 mph',
      'Average: 35 mph',
      '0–100 km/h: 7.8 s',
      '0–60 mph: 7.4 s',
    ]);
  });

  it('shows a chip for each personal best', async () => {
    await renderSummary({}, [buildDrive({ id: 'other', distanceM: 900, zeroToHundredS: 12 })]);
    expect(screen.getByText('Longest drive')).toBeOnTheScreen();
    expect(screen.getByText('Quickest 0–100')).toBeOnTheScreen();
  });

  it('shows no chip when the log has one drive', async () => {
    await renderSummary();
    expect(screen.queryByText(/Longest|Quickest/)).not.toBeOnTheScreen();
  });
});

describe('time without GPS', () => {
  it('is shown above 60 s', async () => {
    await renderSummary({ noSignalS: 250 });
    expect(screen.getByText('No GPS for 4 min')).toBeOnTheScreen();
  });

  it('is not shown at 60 s', async () => {
    await renderSummary({ noSignalS: 60 });
    expect(screen.queryByText(/No GPS/)).not.toBeOnTheScreen();
  });
});

describe('renaming', () => {
  async function typeTitle(text: string) {
    await pressButton(/Rename drive/);
    fireEvent.changeText(screen.getByLabelText('Title'), text);
  }

  it('shows the new title in Log', async () => {
    await renderSummary();
    await typeTitle('Coast run');
    await pressButton('Save');
    await pressButton('Done');
    expect(screen.getByRole('button', { name: /^Coast run, Fri 10 Jan/ })).toBeOnTheScreen();
  });

  it('keeps the typed text when the save fails', async () => {
    const app = await renderSummary();
    await typeTitle('Coast run');
    jest.spyOn(app.sqlConnection, 'runStatement').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Save');
    expect(screen.getByText('That title couldn’t be saved. Try again.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Coast run')).toBeOnTheScreen();
  });
});

describe('speed chart', () => {
  it.each([0, 1])('is replaced by a note for %d samples', async (sampleCount) => {
    await renderSummary({ speedProfileKmh: Array(sampleCount).fill(50) });
    expect(screen.getByText('Too few speed readings for a chart')).toBeOnTheScreen();
  });

  it.each([2, 120])('spans the measured width with %d samples of 0 km/h', async (sampleCount) => {
    await renderSummary({ speedProfileKmh: Array(sampleCount).fill(0) });
    const chart = screen.getByLabelText('Chart of speed over the drive');
    const [canvas] = chart.findAll(({ props }) => props.onLayout !== undefined);
    fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 300, height: 100 } } });
    expect(chart.findAllByType(Path)[1].props.d).toMatch(/^M0\.00,([\d.]+) .* 300\.00,\1$/);
  });
});

describe('failures', () => {
  it('shows "Drive not found" for an unknown id', async () => {
    await renderAppWithDrives([], '/drive/deleted');
    expect(screen.getByText('Drive not found')).toBeOnTheScreen();
  });

  it('offers Retry when the drive cannot be read', async () => {
    const app = await renderAppWithDrives([buildDrive()]);
    jest.spyOn(app.sqlConnection, 'selectRows').mockRejectedValueOnce(new Error('I/O error'));
    await pressButton(/24\.86 km/);
    await pressButton('Retry');
    expect(screen.getByLabelText('Moving: 26:10')).toBeOnTheScreen();
  });
});

describe('Done', () => {
  async function openFromLog() {
    await renderAppWithDrives([buildDrive()]);
    await pressButton(/24\.86 km/);
  }

  async function openFromMap() {
    const app = await renderLocatedApp();
    await pressButton('Record');
    await fastForwardDriving(app, repeatSpeed(60, 15));
    await pressButton('Stop');
  }

  async function openFromNavigation() {
    const app = await renderLocatedApp();
    await startTrip();
    await pressButton('Record');
    await fastForwardDriving(app, repeatSpeed(60, 15));
    await pressButton('Show recording details');
    await pressButton('Stop');
  }

  it.each([
    ['a link', renderSummary],
    ['Log', openFromLog],
    ['Map', openFromMap],
    ['Navigation', openFromNavigation],
  ])(
    'opens Log with an empty stack when the summary was opened from %s',
    async (_, openSummary) => {
      await openSummary();
      await pressButton('Done');
      expect(listRowDistances()).toHaveLength(1);
      expect(router.canDismiss()).toBe(false);
    },
  );
});

it('shows the shorter duration when the earlier end is chosen 15 min after parking', async () => {
  const app = await renderLocatedApp();
  await pressButton('Record');
  await fastForwardDriving(app, repeatSpeed(60, 30));
  act(() => app.appLifecycle.setInForeground(false));
  await advanceTime(900_000);
  act(() => app.appLifecycle.setInForeground(true));
  await pressButton('Stop');
  await advanceTime(1000);

  await pressButton(/^End at 9:08/);

  expect(screen.getByLabelText('Duration: 0:30')).toBeOnTheScreen();
});
