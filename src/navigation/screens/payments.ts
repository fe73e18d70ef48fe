import type { ScreenTable } from '../types';

export const paymentsScreens: ScreenTable = {};

export const recoveryScreens: ScreenTable = {};
