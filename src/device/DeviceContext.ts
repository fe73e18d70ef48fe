import { createContext } from 'react';
import type { Device } from './Device';

export const DeviceContext = createContext<Device | null>(null);
