import {useQuery} from '@tanstack/react-query';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Text} from 'react-native';
import {PATIENT} from '../../dev/fakeBackend';
import {buildMedication, buildReview} from '../../test/recordData';
import {createTestDevice, renderSignedIn} from '../../test/renderApp';
import {useSubmitRepeat} from './repeats';
import {useSaveMedication} from './staffRecord';

function SaveProbe({resource, queryFn, useSave, input}) {
  const {status} = useQuery({queryKey: [resource, PATIENT.id], queryFn});
  const {mutate} = useSave(PATIENT.id);
  return <Text onPress={() => mutate(input)}>{status}</Text>;
}

it.each([
  {
    resource: 'home',
    path: '/patients/{patientId}/repeat-requests',
    useSave: useSubmitRepeat,
    input: {medicationIds: ['medication-1']},
    response: buildReview(),
  },
  {
    resource: 'summary',
    path: '/patients/{patientId}/medications',
    useSave: useSaveMedication,
    input: {name: 'Metformin', dose: '500 mg', repeatable: true},
    response: buildMedication(),
  },
] as const)(
  'refetches $resource after a POST to $path without a socket event',
  async ({path, response, ...probeProps}) => {
    const device = createTestDevice();
    device.backend.http.handle('post', path, () => response);
    const queryFn = jest.fn().mockResolvedValue(null);
    await renderSignedIn(
      <SaveProbe {...probeProps} queryFn={queryFn} />,
      device,
    );
    const saveButton = await screen.findByText('success');
    queryFn.mockClear();

    fireEvent.press(saveButton);

    await waitFor(() => expect(queryFn).toHaveBeenCalledTimes(1));
  },
);
