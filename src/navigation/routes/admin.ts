import {AddStaffScreen} from '../../screens/admin/AddStaffScreen';
import {EditPracticeScreen} from '../../screens/admin/EditPracticeScreen';
import {EditStaffScreen} from '../../screens/admin/EditStaffScreen';
import {StaffListScreen} from '../../screens/admin/StaffListScreen';
import {StaffMemberScreen} from '../../screens/admin/StaffMemberScreen';
import type {FeatureRoutes} from '../featureRoutes';

export const adminRoutes: FeatureRoutes = {
  screens: [
    {name: 'StaffList', roles: ['admin'], getComponent: () => StaffListScreen},
    {
      name: 'StaffMember',
      roles: ['admin'],
      getComponent: () => StaffMemberScreen,
    },
    {name: 'AddStaff', roles: ['admin'], getComponent: () => AddStaffScreen},
    {name: 'EditStaff', roles: ['admin'], getComponent: () => EditStaffScreen},
    {
      name: 'EditPractice',
      roles: ['admin'],
      getComponent: () => EditPracticeScreen,
    },
  ],
};
