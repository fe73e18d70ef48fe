import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Residence } from '@galet/contract/api';
import type { Choice } from '../../utils/choices';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

interface Props<Values extends Residence> {
  control: Control<Values>;
  countries: Choice[];
}

/** The fields that `RESIDENCE_RULES` checks. */
export function ResidenceFields<Values extends Residence>({
  control,
  countries,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const field = (name: keyof Residence): FieldProps<Values> => ({
    control,
    name: name as Path<Values>,
    label: t(`identity.${name}`),
  });
  return (
    <>
      <TextField {...field('street')} autoComplete="street-address" />
      <TextField
        {...field('postalCode')}
        autoComplete="postal-code"
        autoCapitalize="characters"
      />
      <TextField {...field('city')} autoCapitalize="words" />
      <SelectField {...field('country')} choices={countries} />
    </>
  );
}
