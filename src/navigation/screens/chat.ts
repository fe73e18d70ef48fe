import type { ScreenTable } from '../types';

export const chatScreens: ScreenTable = {};
