import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { Link } from '@galet/contract/api';
import type { ScreenName } from './types';

const TABS = ['Home', 'Cards', 'Coach', 'More'] as const;
export type TabName = (typeof TABS)[number];

type Move = (state: NavigationState) => NavigationAction;

/** Each link's screen, and the parameter that takes the link's id. */
const DESTINATIONS: Record<Link['to'], [ScreenName, string?]> = {
  home: ['Home'],
  transaction: ['TransactionDetail', 'id'],
  transactions: ['Transactions'],
  cards: ['Cards', 'cardId'],
  limits: ['Limits', 'cardId'],
  payment_check: ['PaymentCheck', 'cardId'],
  payees: ['Payees'],
  new_transfer: ['Transfer'],
  transfer: ['TransferDetail', 'id'],
  upcoming: ['Upcoming'],
  debits: ['Debits'],
  receive: ['Receive'],
  savings: ['Savings'],
  plan: ['Plan'],
  plan_worth: ['PlanWorth'],
  coach: ['Coach'],
  goals: ['Goals'],
  forecast: ['Forecast'],
  statements: ['Statements'],
  support: ['Support'],
  profile: ['Profile'],
  notifications: ['Notifications'],
  security: ['Security'],
  closing: ['Closing'],
  deletion: ['Deletion'],
};

export function isTab(name: string): name is TabName {
  return TABS.some(tab => tab === name);
}

/** A tab sits alone on top of Home, which stays mounted and is where Back leads. */
export function switchTab(name: TabName, params?: object): Move {
  return state => {
    const home = state.routes.slice(0, 1);
    const routes = name === 'Home' ? home : [...home, { name, params }];
    return CommonActions.reset({
      ...state,
      routes,
      index: routes.length - 1,
    } as NavigationState);
  };
}

export function actionFor({ to, id }: Link): Move {
  const [name, idParam] = DESTINATIONS[to];
  const params = idParam && id ? { [idParam]: id } : undefined;
  return isTab(name)
    ? switchTab(name, params)
    : () => CommonActions.navigate(name, params);
}
