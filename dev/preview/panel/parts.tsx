import type { LucideIcon } from 'lucide-react-native';
import {
  createContext,
  useContext,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { parseAmount } from '@galet/contract/amounts';
import { decimalsOf } from '@galet/contract/currencies';

export type Fields = Record<string, string>;

/** Runs an action and shows what it says. Null while one is running. */
export const RunContext = createContext<
  ((action: () => Promise<string>) => void) | null
>(null);

export function minorUnitsOf(typed = '', currency = 'EUR'): number {
  const reading = parseAmount(typed, 'en', decimalsOf(currency));
  if (!reading.ok) {
    throw new Error(`“${typed}” is not an amount in ${currency}.`);
  }
  return reading.minorUnits;
}

export function Group(props: {
  icon: LucideIcon;
  title: string;
  open?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <details open={props.open}>
      <summary>
        <props.icon aria-hidden size={16} />
        {props.title}
      </summary>
      <form onSubmit={event => event.preventDefault()}>{props.children}</form>
    </details>
  );
}

export function Entry({
  label,
  wide,
  ...input
}: ComponentProps<'input'> & { label: string; wide?: boolean }): ReactNode {
  return (
    <label className={wide ? 'wide' : undefined}>
      {label}
      <input {...input} />
    </label>
  );
}

interface MenuProps extends ComponentProps<'select'> {
  label: string;
  /** Each value, and how it reads. */
  options: Record<string, string>;
  wide?: boolean;
}

export function Menu({
  label,
  options,
  wide,
  ...select
}: MenuProps): ReactNode {
  return (
    <label className={wide ? 'wide' : undefined}>
      {label}
      <select {...select}>
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

/** A button that hands its group's fields to an action. */
export function Action(props: {
  label: string;
  primary?: boolean;
  disabled?: boolean;
  run(fields: Fields): Promise<string>;
}): ReactNode {
  const run = useContext(RunContext);
  return (
    <button
      className={props.primary ? 'primary' : undefined}
      disabled={props.disabled || !run}
      onClick={({ currentTarget }) => {
        const data = new FormData(currentTarget.form ?? undefined);
        run?.(() => props.run(Object.fromEntries(data) as Fields));
      }}
    >
      {props.label}
    </button>
  );
}
