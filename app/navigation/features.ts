import { absences } from '../screens/absences/routes';
import { balance } from '../screens/balance/routes';
import { inbox } from '../screens/inbox/routes';
import { more } from '../screens/more/routes';
import { receipts } from '../screens/receipts/routes';
import { settings } from '../screens/settings/routes';
import { shortcuts } from '../screens/shortcuts/routes';
import { sync } from '../screens/sync/routes';
import { time } from '../screens/time/routes';
import { today } from '../screens/today/routes';
import type { Feature } from './feature';

export const FEATURES: readonly Feature[] = [
  today,
  time,
  absences,
  receipts,
  balance,
  inbox,
  shortcuts,
  settings,
  more,
  sync,
];
