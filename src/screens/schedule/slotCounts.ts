import type {Slot} from '../../api/slots';

export function countBookableSlots(slots: Slot[], now: number): number {
  return slots.filter(
    slot => slot.state === 'free' && Date.parse(slot.start) > now,
  ).length;
}

export function countBookedSlots(slots: Slot[]): number {
  return slots.filter(slot => slot.state === 'booked').length;
}
