import type {Role} from '../../api/account';
import type {Appointment} from '../../api/appointments';

export type UnavailableReason = 'inPerson' | 'cancelled' | 'over' | 'colleague';

/** What to show for the room. The server checks the same on every signal. */
export function getRoomAvailability(
  {state, staffId, videoOpensAt, videoClosesAt}: Appointment,
  user: {id: string; role: Role},
  now: number,
): 'early' | 'open' | UnavailableReason {
  if (state === 'cancelled') {
    return 'cancelled';
  }
  if (!videoOpensAt || !videoClosesAt) {
    return 'inPerson';
  }
  if (state !== 'booked' || now >= Date.parse(videoClosesAt)) {
    return 'over';
  }
  if (user.role !== 'patient' && user.id !== staffId) {
    return 'colleague';
  }
  return now < Date.parse(videoOpensAt) ? 'early' : 'open';
}
