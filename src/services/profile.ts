import { defineMutation, defineQuery } from './define';

export const getProfile = defineQuery('GET /me', ['profile']);
export const saveLanguage = defineMutation('PATCH /me');
export const downloadMyData = defineMutation('GET /me/export');
export const listCountries = defineQuery('GET /countries', [], {
  caller: 'nobody',
});
