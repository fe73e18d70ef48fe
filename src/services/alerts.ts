import { defineMutation, definePagedQuery, defineQuery } from './define';

export const listAlerts = definePagedQuery('GET /alerts', ['alerts']);
export const markAlertsRead = defineMutation('POST /alerts/read', ['alerts']);
export const getAlertSettings = defineQuery('GET /alerts/settings', ['alerts']);
export const saveAlertSettings = defineMutation('PUT /alerts/settings', [
  'alerts',
]);
