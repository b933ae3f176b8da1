import type { en } from '../en';
import type { Translation } from '../translation';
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
import { faults } from './faults';

export const de: Translation<typeof en> = {
  absences,
  auth,
  balance,
  common,
  inbox,
  more,
  receipts,
  settings,
  shortcuts,
  sync,
  time,
  faults,
};
