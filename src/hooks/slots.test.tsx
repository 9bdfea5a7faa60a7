import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Button} from 'react-native';
import {pressButton} from '../../test/forms';
import {createTestDevice, renderSignedIn} from '../../test/renderApp';
import {buildSchedule} from '../../test/schedulingData';
import {useFreeSlots, useSchedule} from './slots';

const WEEK_START = '2027-01-11';

/** Shows whether `useHasData` has data. A press replaces its default argument with `choice`. */
function ChoiceProbe({useHasData, choice}) {
  const [argument, setArgument] = useState<string>();
  const title = useHasData(argument) ? 'Loaded' : 'Loading';
  return <Button title={title} onPress={() => setArgument(choice)} />;
}

it('shows the default schedule from the cache when its clinician is chosen', async () => {
  const device = createTestDevice('gp');
  device.backend.http.handle('get', '/schedule', ({query}) =>
    query.staffId ? new Promise(() => {}) : buildSchedule(WEEK_START, []),
  );
  function useHasData(staffId?: string) {
    const {isSuccess, isPlaceholderData} = useSchedule(staffId, WEEK_START);
    return isSuccess && !isPlaceholderData;
  }
  await renderSignedIn(
    <ChoiceProbe useHasData={useHasData} choice="user-gp" />,
    device,
  );

  await pressButton('Loaded');

  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});

it('shows the first free week from the cache when its date is chosen', async () => {
  const device = createTestDevice();
  device.backend.http.handle('get', '/slots/free', ({query}) =>
    query.date
      ? new Promise(() => {})
      : {weekStart: WEEK_START, slots: [], nextFreeDate: null},
  );
  function useHasData(weekStart?: string) {
    return useFreeSlots('video', weekStart).isSuccess;
  }
  await renderSignedIn(
    <ChoiceProbe useHasData={useHasData} choice={WEEK_START} />,
    device,
  );

  await pressButton('Loaded');

  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});
