import {fireEvent, screen} from '@testing-library/react-native';
import {buildEntry} from '../../../../test/recordData';
import {createTestDevice, renderRoute} from '../../../../test/renderApp';

const RECORD_PATH = '/patients/{patientId}/record';
const DETAILS = {medications: [], retrievedAt: '2025-01-06T08:44:00Z'};
const HBA1C = {
  kind: 'lab',
  title: 'HbA1c',
  labUnit: 'mmol/mol',
  referenceLow: '20',
  referenceHigh: '42',
  rangeStatus: 'above',
};

function createDevice(...pages) {
  const device = createTestDevice();
  device.backend.http.handle('get', RECORD_PATH, ({query}) => {
    const index = Number(query.cursor ?? 0);
    return {
      ...DETAILS,
      results: pages[index],
      next: pages[index + 1] ? String(index + 1) : null,
    };
  });
  return device;
}

describe('RecordScreen', () => {
  it('lists the entries of every page, newest first', async () => {
    const device = createDevice(
      [buildEntry({title: 'Episode A', date: '2020-01-01'})],
      [buildEntry({id: 'entry-2', title: 'Episode B'})],
    );

    await renderRoute(device, 'Record');

    const titles = await screen.findAllByText(/^Episode [AB]$/);
    expect(titles.map(title => title.props.children)).toEqual([
      'Episode B',
      'Episode A',
    ]);
    expect(
      screen.getByText('Last updated 6 January 2025, 09:44'),
    ).toBeVisible();
  });

  it('does not claim that a patient without recorded allergies has none', async () => {
    await renderRoute(createDevice([]), 'Record');

    fireEvent.press(await screen.findByRole('tab', {name: 'Allergies'}));

    expect(
      await screen.findByText(/does not mean that you have none/),
    ).toBeVisible();
  });

  it('opens the announced lab result with its range, comment and trend', async () => {
    const device = createDevice([
      buildEntry({...HBA1C, id: 'old', labValue: '58', date: '2024-07-01'}),
      buildEntry({
        ...HBA1C,
        id: 'new',
        labValue: '49',
        body: 'Moving the right way.',
      }),
    ]);

    await renderRoute(device, 'Record', {entryId: 'new'});

    expect(await screen.findByText(/range 20–42$/)).toBeVisible();
    expect(screen.getByText(/^mmol\/mol/)).toBeVisible();
    expect(screen.getByText('Above range')).toBeVisible();
    expect(screen.getByText('Moving the right way.')).toBeVisible();
    expect(
      screen.getByLabelText(/58 on 1 July 2024, 49 on 6 January 2025/),
    ).toBeVisible();
  });

  it('shows an error and no empty list when nothing is stored and the request fails', async () => {
    const device = createTestDevice();
    device.backend.http.refuse('get', RECORD_PATH, 429, 'rate_limited');

    await renderRoute(device, 'Record');

    expect(await screen.findByText('We could not load this')).toBeVisible();
    expect(screen.queryByText('No episodes recorded')).toBeNull();
  });
});
