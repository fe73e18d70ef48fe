/** The bank's figures. Rules, screens and the assistant all read them here. */
export const TERMS = {
  timeZone: 'Europe/Paris',
  maxAmountCents: 100_000_000_000,

  minimumAge: 18,
  draftDays: 30,
  photoMaxBytes: 10 * 1024 * 1024,
  depositMinCents: 10_00,
  depositMaxCents: 1000_00,

  smsCodeDigits: 6,
  smsCodeMinutes: 10,
  smsCodeTries: 5,
  signInTries: 5,
  lockMinutes: 15,
  idleMinutes: 5,
  staffIdleMinutes: 30,
  confirmationMinutes: 2,
  recoveryHoldHours: 72,
  emergencyHoldHours: 24,

  nameMaxLength: 70,
  labelMaxLength: 140,
  messageMaxLength: 2000,

  newPayeeHours: 72,
  newPayeeCapCents: 1000_00,
  scheduledRunHour: 7,

  paymentWindowHours: 720,
  withdrawalWindowHours: 168,
  holdDays: 10,
  preauthorizationDays: 30,
  cardDetailsSeconds: 30,
  walletApprovalMinutes: 10,
  rateMaxAgeDays: 7,

  savingsCapCents: 22_950_00,
  unpaidMonthsBeforeBasic: 2,
  debitRefundWeeks: 8,
  retentionYears: 5,

  capWarningPercent: 80,
  unusualSpendFactor: 3,
  unusualSpendDays: 90,
  actionCardMinutes: 10,
} as const;
