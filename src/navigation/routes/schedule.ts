import {AddSlotsScreen} from '../../screens/schedule/AddSlotsScreen';
import {ChangeSlotsScreen} from '../../screens/schedule/ChangeSlotsScreen';
import {ScheduleScreen} from '../../screens/schedule/ScheduleScreen';
import {StaffAppointmentScreen} from '../../screens/schedule/StaffAppointmentScreen';
import {StaffBookingScreen} from '../../screens/schedule/StaffBookingScreen';
import {
  CLINICAL_ROLES,
  type FeatureRoutes,
  STAFF_ROLES,
} from '../featureRoutes';

export const scheduleRoutes: FeatureRoutes = {
  tabs: [
    {name: 'Schedule', roles: STAFF_ROLES, getComponent: () => ScheduleScreen},
  ],
  screens: [
    {name: 'AddSlots', roles: STAFF_ROLES, getComponent: () => AddSlotsScreen},
    {
      name: 'ChangeSlots',
      roles: STAFF_ROLES,
      getComponent: () => ChangeSlotsScreen,
    },
    {
      name: 'StaffAppointment',
      roles: CLINICAL_ROLES,
      getComponent: () => StaffAppointmentScreen,
    },
    {
      name: 'StaffBooking',
      roles: CLINICAL_ROLES,
      getComponent: () => StaffBookingScreen,
    },
  ],
};
