import { activity } from './activity';
import { analytics } from './analytics';
import { attention } from './attention';
import { auth } from './auth';
import { balances } from './balances';
import { common } from './common';
import { currencies } from './currencies';
import { expenseForm } from './expenseForm';
import { expenses } from './expenses';
import { groups } from './groups';
import { home } from './home';
import { imports } from './imports';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { people } from './people';
import { privacy } from './privacy';
import { push } from './push';
import { receipts } from './receipts';
import { refusals } from './refusals';
import { settings } from './settings';
import { settle } from './settle';
import { subscriptions } from './subscriptions';
import { suggestions } from './suggestions';
import { wallet } from './wallet';

export const fr = {
  activity,
  analytics,
  attention,
  auth,
  balances,
  common,
  currencies,
  expenseForm,
  expenses,
  groups,
  home,
  imports,
  onboarding,
  paywall,
  people,
  privacy,
  push,
  receipts,
  refusals,
  settings,
  settle,
  subscriptions,
  suggestions,
  wallet,
};
