type EntryKind = 'episode' | 'allergy' | 'lab' | 'letter';

export type RecordSection = EntryKind | 'medication';

export type RecordRouteParams = {
  /** `entryId` opens the tab that holds the entry; `screen` names a tab. */
  Record: {entryId?: string; screen?: RecordSection} | undefined;
  StaffRecord: {patientId: string; screen?: RecordSection};
  RecordDrafts: undefined;
  RecordEntry: {patientId: string; entryId: string};
  RecordEntryForm: {patientId: string; kind: EntryKind; entryId?: string};
  MedicationForm: {patientId: string; medicationId?: string};
};
