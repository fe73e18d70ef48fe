export type ChatParams = {
  Assistant: undefined;
  Support: { transactionId?: string } | undefined;
};
