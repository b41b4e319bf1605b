// The time that schedules run on: the device's clock, corrected by the server's.
import { offsetAt } from '@signage/core/schedules/wallClock';

export type ClockState = {
  /** Added to the device's clock. */
  offset: number;
  /** The latest corrected time that was read. */
  latest: number;
};

/** A device this far behind has never had its clock set, as opposed to having it set badly. */
const UNSET_MS = 30 * 86_400_000;

export class Clock {
  constructor(public state: ClockState = { offset: 0, latest: 0 }) {}

  readonly now = (): number => {
    const device = Date.now();
    let { offset } = this.state;
    // The device has since learnt the time from somewhere else.
    if (offset > UNSET_MS && device > this.state.latest - UNSET_MS / 2) offset = 0;
    // It has forgotten the time, as one with no battery does at a power cut: carry on from there.
    offset = Math.max(offset, this.state.latest - device);
    this.state = { offset, latest: device + offset };
    return this.state.latest;
  };

  correct(serverTime: number, roundTripMs: number): void {
    const latest = Math.round(serverTime + roundTripMs / 2);
    this.state = { offset: latest - Date.now(), latest };
  }
}

/** The zone itself or, in a browser too old to know it, the device's own. */
export function knownZone(zone: string): string {
  try {
    offsetAt(0, zone);
    return zone;
  } catch {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}
