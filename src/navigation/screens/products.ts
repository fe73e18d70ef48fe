import type { ScreenTable } from '../types';

export const productsScreens: ScreenTable = {};
