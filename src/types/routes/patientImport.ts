export type PatientImportRouteParams = {PatientImport: undefined};
