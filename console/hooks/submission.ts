import type { FieldValues } from 'react-hook-form';
import type { AppForm } from '../../src/hooks/useAppForm';
import type { CommandState } from '../../src/hooks/useCommand';

/** A form, with the command that sends it. */
export interface Submission<Values extends FieldValues> {
  form: AppForm<Values>;
  command: CommandState;
  submit(): void;
}
