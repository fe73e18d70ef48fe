import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { colors, sizes } from '../../theme/tokens';
import type { Choice } from '../../utils/choices';
import { RowGroup } from './Card';
import { ListRow } from './ListRow';

export interface ChoiceProps<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function Tick({ checked }: { checked: boolean }): ReactNode {
  return checked ? (
    <CircleCheck color={colors.primary} size={sizes.iconLarge} />
  ) : (
    <Circle color={colors.outline} size={sizes.iconLarge} strokeWidth={1.25} />
  );
}

export function ChoiceList<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {choices.map(choice => (
        <ListRow
          key={choice.value}
          role="radio"
          title={choice.label}
          caption={choice.caption}
          icon={choice.icon}
          tone={choice.tone}
          checked={choice.value === value}
          trailing={<Tick checked={choice.value === value} />}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </RowGroup>
  );
}
