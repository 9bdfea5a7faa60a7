import {PATIENT} from '../dev/fakeBackend';
import type {Appointment, AppointmentPage} from '../src/api/appointments';
import type {FreeSlot, Schedule, Slot} from '../src/api/slots';

const MS_PER_MINUTE = 60_000;

export function addMinutes(instant: string | number, minutes: number) {
  return new Date(
    new Date(instant).getTime() + minutes * MS_PER_MINUTE,
  ).toISOString();
}

export function buildAppointment(
  minutesFromNow: number,
  fields: Partial<Appointment> = {},
): Appointment {
  const start = addMinutes(Date.now(), minutesFromNow);
  const isVideo = fields.type === 'video';
  return {
    id: 'appointment-1',
    patientId: PATIENT.id,
    patientName: 'Anna de Vries',
    patientBirthDate: PATIENT.birthDate,
    slotId: 'slot-1',
    staffId: 'user-gp',
    staffName: 'Dr M. Visser',
    start,
    end: addMinutes(start, 10),
    durationMin: 10,
    type: 'inPerson',
    reason: 'Painful left knee',
    state: 'booked',
    cancelledBy: null,
    bookedByName: 'Anna de Vries',
    triageSessionId: null,
    changeDeadline: addMinutes(start, -24 * 60),
    completionOpensAt: addMinutes(start, -10),
    videoOpensAt: isVideo ? addMinutes(start, -10) : null,
    videoClosesAt: isVideo ? addMinutes(start, 60) : null,
    ...fields,
  };
}

export function buildAppointmentPage(
  results: Appointment[],
  isLimitReached = false,
): AppointmentPage {
  return {
    results,
    next: null,
    patientName: 'Anna de Vries',
    patientBirthDate: PATIENT.birthDate,
    isLimitReached,
    maxFutureCount: 3,
  };
}

export function buildFreeSlot(id: string, start: string): FreeSlot {
  return {
    id,
    start,
    durationMin: 10,
    type: 'inPerson',
    staffName: 'Dr M. Visser',
    changeDeadline: addMinutes(start, -24 * 60),
  };
}

export function buildSlot(
  id: string,
  start: string,
  fields: Partial<Slot> = {},
): Slot {
  return {
    id,
    staffId: 'user-gp',
    start,
    end: addMinutes(start, 10),
    durationMin: 10,
    type: 'inPerson',
    state: 'free',
    appointment: null,
    ...fields,
  };
}

export function buildSchedule(weekStart: string, slots: Slot[]): Schedule {
  return {
    clinicians: [
      {id: 'user-gp', name: 'Dr M. Visser', role: 'gp', isBookable: true},
      {id: 'user-locum', name: 'Dr Y. El Amrani', role: 'gp', isBookable: true},
    ],
    staffId: 'user-gp',
    weekStart,
    slots,
    waitingPatients: [],
  };
}
