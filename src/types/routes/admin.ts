export type AdminRouteParams = {
  StaffList: undefined;
  StaffMember: {userId: string};
  AddStaff: undefined;
  EditStaff: {
    userId: string;
    displayName: string;
    role: 'assistant' | 'gp' | 'admin';
  };
  EditPractice: undefined;
};
