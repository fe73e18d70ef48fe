import { useContext } from 'react';
import type { Device } from '../../device/Device';
import { DeviceContext } from '../../device/DeviceContext';

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice needs a DeviceContext above it');
  }
  return device;
}
