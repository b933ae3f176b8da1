import { getCalendars } from 'expo-localization';
import type { Moment } from '../../domain';

/** Asks the system for the zone each time, because the engine keeps the old one after a journey. */
export const currentMoment = (): Moment => ({ now: Date.now(), zone: getCalendars()[0]?.timeZone ?? 'UTC' });
