import type { AlertSettings } from '@galet/contract/api';

const ALL_ON: AlertSettings = {
  coach: {
    cap_80: true,
    cap_exceeded: true,
    unusual_spend: true,
    saving_nudge: true,
  },
  push: { money: true, cards: true, coach: true, support: true },
};

export function alertSettingsOf(customer: {
  alertSettings: AlertSettings | null;
}): AlertSettings {
  return customer.alertSettings ?? ALL_ON;
}
