import type { FieldValues } from 'react-hook-form';
import type { RouteName } from '@galet/contract/api';
import type { Parts, Reply } from '../../api/ApiClient';
import type { Mutation } from '../../services/define';
import {
  useCommand,
  type CommandOptions,
  type CommandState,
} from '../data/useCommand';
import type { AppForm } from './useAppForm';

export interface Submission<Values extends FieldValues> {
  form: AppForm<Values>;
  command: CommandState;
  submit(): Promise<void>;
}

interface Options<Values, Name extends RouteName> extends CommandOptions<
  Reply<Name>
> {
  request(values: Values): Parts<Name>;
  onDone(reply: Reply<Name>, values: Values): unknown;
}

/** A form that one command sends: a refusal shows beside its field, and the draft goes once it is done. */
export function useSubmission<
  Values extends FieldValues,
  Name extends RouteName,
>(
  form: AppForm<Values>,
  mutation: Mutation<Name>,
  { request, onDone, ...options }: Options<Values, NoInfer<Name>>,
): Submission<Values> {
  const command = useCommand(mutation, {
    onRefusal: form.showRefusal,
    ...options,
  });
  const submit = form.handleSubmit(async values => {
    const outcome = await command.run(request(values));
    if (outcome.status === 'done') {
      form.discardDraft();
      await onDone(outcome.data, values);
    }
  });
  return { form, command, submit: () => submit() };
}
