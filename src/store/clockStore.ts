import { create } from 'zustand';

import { formatLocalDate } from '@/services/quota';

interface Clock {
  now: number;
  today: string;
}

const MINUTE_MS = 60_000;

const getCurrentClock = (): Clock => ({ now: Date.now(), today: formatLocalDate(new Date()) });

/** The current time as state, so that the quota and Premium status update while the app is open. */
export const useClockStore = create<Clock>(getCurrentClock);

/** Updates `useClockStore` from the system time and returns the new state. */
export function readClock(): Clock {
  useClockStore.setState(getCurrentClock());
  return useClockStore.getState();
}

/** Ticks on each whole minute, which meets midnight in any time zone. Returns the way to stop. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick() {
    timer = setTimeout(tick, MINUTE_MS - (readClock().now % MINUTE_MS));
  }
  tick();
  return () => clearTimeout(timer);
}
