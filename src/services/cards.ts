import { defineMutation } from './define';

export const changeCard = defineMutation('PATCH /cards/:id', ['cards']);
