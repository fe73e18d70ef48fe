import { defineQuery } from './define';

export const listPayees = defineQuery('GET /payees', ['payees']);
