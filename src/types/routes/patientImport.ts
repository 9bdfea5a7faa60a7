export type PatientImportRouteParams = Record<never, never>;
