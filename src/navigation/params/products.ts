export type ProductsParams = {
  Cards: { cardId?: string } | undefined;
  Limits: { cardId?: string } | undefined;
  PaymentCheck: { cardId?: string } | undefined;
  Savings: undefined;
  Plan: undefined;
  PlanWorth: undefined;
  Closing: undefined;
  Deletion: undefined;
  Coach: undefined;
  Goals: undefined;
  Forecast: undefined;
};
