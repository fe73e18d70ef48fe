export interface SavingsTables {
  savings: {
    id: string;
    interestAt: Date;
    autoCents: number | null;
    autoDay: number | null;
    autoAt: Date | null;
  };
}
