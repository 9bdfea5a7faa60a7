import {AppointmentDetailScreen} from '../../screens/appointments/AppointmentDetailScreen';
import {AppointmentListScreen} from '../../screens/appointments/AppointmentListScreen';
import {BookAppointmentScreen} from '../../screens/appointments/booking/BookAppointmentScreen';
import {ChooseSlotScreen} from '../../screens/appointments/booking/ChooseSlotScreen';
import {ConfirmBookingScreen} from '../../screens/appointments/booking/ConfirmBookingScreen';
import {
  CLINICAL_ROLES,
  type FeatureRoutes,
  PATIENT_ROLES,
} from '../featureRoutes';

const BOOKING_ROLES = [...PATIENT_ROLES, ...CLINICAL_ROLES];

export const appointmentsRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Appointments',
      roles: PATIENT_ROLES,
      getComponent: () => AppointmentListScreen,
    },
  ],
  screens: [
    {
      name: 'AppointmentDetail',
      roles: PATIENT_ROLES,
      getComponent: () => AppointmentDetailScreen,
    },
    {
      name: 'BookAppointment',
      roles: PATIENT_ROLES,
      getComponent: () => BookAppointmentScreen,
    },
    {
      name: 'ChooseSlot',
      roles: BOOKING_ROLES,
      getComponent: () => ChooseSlotScreen,
    },
    {
      name: 'ConfirmBooking',
      roles: BOOKING_ROLES,
      getComponent: () => ConfirmBookingScreen,
    },
  ],
};
