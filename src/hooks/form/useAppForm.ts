import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import type { Refusal } from '../../api/ApiClient';
import { draftDiscarded, draftSaved } from '../../store/slices/cache';
import { useAppDispatch } from '../data/useStore';

interface FormOptions<Values extends FieldValues> {
  schema: AnyObjectSchema;
  defaultValues: Values;
  /** Under this name, what is typed survives leaving and signing in again. Never for secrets. */
  draft?: string;
  /** The form's field for each of the server's that is named otherwise. */
  serverFields?: Record<string, Path<Values>>;
  /** `onChange` shows errors while typing. By default they wait for the first submit. */
  mode?: 'onSubmit' | 'onChange';
}

export interface AppForm<
  Values extends FieldValues,
> extends UseFormReturn<Values> {
  /** For a command's `onRefusal`: puts the message beside the field that it names. */
  showRefusal(refusal: Refusal): boolean;
  discardDraft(): void;
}

export function useAppForm<Values extends FieldValues>({
  schema,
  defaultValues,
  draft,
  serverFields = {},
  mode = 'onSubmit',
}: FormOptions<Values>): AppForm<Values> {
  const dispatch = useAppDispatch();
  const [drafted] = useState(() =>
    dispatch((_, getState) => (draft ? getState().cache.drafts[draft] : {})),
  );
  const form = useForm<Values>({
    mode,
    resolver: yupResolver(schema) as Resolver<Values>,
    defaultValues: { ...defaultValues, ...drafted } as DefaultValues<Values>,
  });

  const { subscribe } = form;
  useEffect(() => {
    if (!draft) {
      return undefined;
    }
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // The store freezes what it is given, and the form goes on changing its own values.
        const copy = JSON.parse(JSON.stringify(values));
        dispatch(draftSaved({ name: draft, values: copy }));
      },
    });
  }, [dispatch, draft, subscribe]);

  return {
    ...form,
    showRefusal({ field, message }) {
      const name = field && (serverFields[field] ?? (field as Path<Values>));
      if (!name || form.getValues(name) === undefined) {
        return false;
      }
      form.setError(name, { message }, { shouldFocus: true });
      return true;
    },
    discardDraft() {
      if (draft) {
        dispatch(draftDiscarded(draft));
      }
    },
  };
}
