import {Store} from '../utils/Store';

/** The `Date` header has a resolution of 1 s and is cached for another, so less is noise. */
const MIN_OFFSET_CHANGE_MS = 3_000;

/** The server's time. It decides every deadline, whatever the device clock says. */
export class ServerClock {
  readonly offsetMs = new Store(0);

  getTime(): number {
    return Date.now() + this.offsetMs.getState();
  }

  synchronize(dateHeader: string): void {
    const offsetMs = Date.parse(dateHeader) - Date.now();
    if (Math.abs(offsetMs - this.offsetMs.getState()) >= MIN_OFFSET_CHANGE_MS) {
      this.offsetMs.setState(offsetMs);
    }
  }
}
