export type FamilyRouteParams = {
  FamilyAccess: {patientId: string};
  GrantAccess: {patientId: string; proxy?: {id: string; name: string}};
};
