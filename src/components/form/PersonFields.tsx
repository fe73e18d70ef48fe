import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

type Person = Record<'firstName' | 'lastName' | 'birthDate', string>;

export function PersonFields<Values extends Person>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const { t } = useTranslation();
  const field = (name: keyof Person): FieldProps<Values> => ({
    control,
    name: name as Path<Values>,
    label: t(`identity.${name}`),
  });
  const asName = { autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <TextField
        {...field('firstName')}
        {...asName}
        autoComplete="given-name"
      />
      <TextField
        {...field('lastName')}
        {...asName}
        autoComplete="family-name"
      />
      <TextField
        {...field('birthDate')}
        placeholder={t('identity.birthDatePattern')}
        keyboardType="numbers-and-punctuation"
      />
    </>
  );
}
