import { selectLanguage } from '../store/slices/settings';
import type { AppThunk } from '../store/types';
import { defineMutation, defineQuery } from './define';

export const getProfile = defineQuery('GET /me', ['profile']);
export const downloadMyData = defineMutation('GET /me/export');
export const listCountries = defineQuery('GET /countries', [], {
  caller: 'nobody',
});

const saveLanguage = defineMutation('PATCH /me', ['profile']);

export function shareLanguage(): AppThunk {
  return (dispatch, getState) => {
    const language = selectLanguage(getState());
    void dispatch(saveLanguage.send({ body: { language } }));
  };
}
