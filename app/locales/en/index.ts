import { FAULTS } from '../../../domain';
import { absences } from './absences';
import { auth } from './auth';
import { balance } from './balance';
import { common } from './common';
import { inbox } from './inbox';
import { more } from './more';
import { receipts } from './receipts';
import { settings } from './settings';
import { shortcuts } from './shortcuts';
import { sync } from './sync';
import { time } from './time';

const faults: Record<string, string> = Object.fromEntries(
  Object.entries(FAULTS).map(([code, [, text]]) => [code, text]),
);

export const en = { absences, auth, balance, common, inbox, more, receipts, settings, shortcuts, sync, time, faults };
