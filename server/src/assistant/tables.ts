export interface AssistantTables {
  assistantMessages: {
    id: string;
    customerId: string;
    sender: 'user' | 'assistant';
    text: string;
    createdAt: Date;
  };
}
