import {useQueryClient} from '@tanstack/react-query';
import {screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {PATIENT} from '../../dev/fakeBackend';
import {createTestDevice, renderSignedIn} from '../../test/renderApp';
import {useAppointment} from './appointments';

it('keys an appointment by its profile, so that an ended grant removes it', async () => {
  const device = createTestDevice();
  device.backend.http.handle('get', '/appointments/{appointmentId}', () => ({
    id: 'appointment-1',
  }));
  let queryClient;
  function AppointmentProbe() {
    queryClient = useQueryClient();
    return <Text>{useAppointment('appointment-1').status}</Text>;
  }
  await renderSignedIn(<AppointmentProbe />, device);
  await screen.findByText('success');

  expect(
    queryClient.getQueriesData({queryKey: ['appointments', PATIENT.id]}),
  ).toHaveLength(1);
});
