import type { en } from '../en';
import { account } from './account';
import { auth } from './auth';
import { bill } from './bill';
import { calendar } from './calendar';
import { common } from './common';
import { currency } from './currency';
import { entries } from './entries';
import { errors } from './errors';
import { fill } from './fill';
import { ledger } from './ledger';
import { onboarding } from './onboarding';
import { payments } from './payments';
import { privacy } from './privacy';
import { rates } from './rates';
import { reminders } from './reminders';
import { settings } from './settings';
import { statement } from './statement';
import { summary } from './summary';
import { suppliers } from './suppliers';
import { sync } from './sync';
import { today } from './today';
import { validation } from './validation';

/** Model-translated from the English catalogue. */
export const hi: typeof en = {
  account,
  auth,
  bill,
  calendar,
  common,
  currency,
  entries,
  errors,
  fill,
  ledger,
  onboarding,
  payments,
  privacy,
  rates,
  reminders,
  settings,
  statement,
  summary,
  suppliers,
  sync,
  today,
  validation,
};
