import {PATIENT} from '../dev/fakeBackend';
import type {StaffEntry} from '../src/api/record';
import type {
  RepeatMedication,
  RepeatReview,
  RepeatReviewItem,
} from '../src/api/repeats';

const INSTANT = '2025-01-06T09:00:00Z';

/** A published episode, with the staff's fields too. */
export function buildEntry(overrides: Partial<StaffEntry> = {}): StaffEntry {
  return {
    id: 'entry-1',
    patientId: PATIENT.id,
    kind: 'episode',
    status: 'published',
    title: 'Type 2 diabetes',
    body: '',
    date: '2025-01-06',
    labValue: '',
    labUnit: '',
    referenceLow: '',
    referenceHigh: '',
    rangeStatus: null,
    attachmentId: null,
    attachmentFileName: null,
    isCorrected: false,
    retractionReason: '',
    version: 1,
    createdAt: INSTANT,
    updatedAt: INSTANT,
    updatedByName: 'Dr M. Visser',
    publishedAt: INSTANT,
    publishedByName: 'Dr M. Visser',
    ...overrides,
  };
}

export function buildMedication(
  overrides: Partial<RepeatMedication> = {},
): RepeatMedication {
  return {
    id: 'medication-1',
    name: 'Metformin',
    dose: '1 tablet',
    repeatable: true,
    openRequestAt: null,
    ...overrides,
  };
}

export function buildReviewItem(
  overrides: Partial<RepeatReviewItem> = {},
): RepeatReviewItem {
  const {name = 'Metformin', dose = '1 tablet'} = overrides;
  return {
    id: 'item-1',
    medicationId: 'medication-1',
    name,
    dose,
    requestedName: name,
    requestedDose: dose,
    currentName: name,
    currentDose: dose,
    status: 'submitted',
    reason: '',
    decidedAt: null,
    decidedByName: null,
    readyAt: null,
    isAwaitingCollection: false,
    previousRequestAt: null,
    previousStatus: null,
    medicationChange: null,
    medicationVersion: 1,
    ...overrides,
  };
}

export function buildReview(
  overrides: Partial<RepeatReview> = {},
): RepeatReview {
  return {
    id: 'request-1',
    patientId: PATIENT.id,
    patientName: 'Anna de Vries',
    patientBirthDate: '1968-03-14',
    isPatientActive: true,
    pharmacyName: '',
    requestedByName: 'Anna de Vries',
    isFromProxy: false,
    note: '',
    staffNote: '',
    staffNoteByName: null,
    status: 'submitted',
    canWithdraw: true,
    createdAt: INSTANT,
    updatedAt: INSTANT,
    items: [buildReviewItem()],
    record: {allergies: [], episodes: [], medications: []},
    ...overrides,
  };
}
