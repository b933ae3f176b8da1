import { useEffect, useState, useSyncExternalStore } from 'react';
import { dateAt, type IsoDate } from '../../domain';
import { onForeground } from '../platform/appEvents';
import { currentMoment } from '../platform/moment';

const MINUTE_MS = 60_000;

export interface Day {
  today: IsoDate;
  zone: string;
}

/** Calls `tick` as each period of the clock begins, and on foreground, since timers rest in the background. */
function everyPeriod(periodMs: number, tick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const schedule = (): void => {
    timer = setTimeout(() => (tick(), schedule()), periodMs - (Date.now() % periodMs));
  };
  schedule();
  const stopListening = onForeground(tick);
  return () => (clearTimeout(timer), stopListening());
}

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;
let day: Day | undefined;

function readDay(): Day {
  const moment = currentMoment();
  const today = dateAt(moment);
  if (day?.today !== today || day.zone !== moment.zone) day = { today, zone: moment.zone };
  return day;
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  stopTicking ??= everyPeriod(MINUTE_MS, () => (readDay(), listeners.forEach((each) => each())));
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    stopTicking?.();
    stopTicking = day = undefined;
  };
}

/** Today in the phone's current zone. It changes at midnight and after a journey. */
export const useDay = (): Day => useSyncExternalStore(subscribe, () => day ?? readDay());

/** The time, renewed each period. Call it in the smallest component that shows it, which alone then redraws. */
export function useNow(periodMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => everyPeriod(periodMs, () => setNow(Date.now())), [periodMs]);
  return now;
}
