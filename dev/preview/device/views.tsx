import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type {
  DatePickerProps,
  GradientProps,
} from '../../../src/device/Device';

export function Gradient({
  colors,
  style,
  children,
}: GradientProps): ReactNode {
  const backgroundImage = `linear-gradient(to bottom right, ${colors.join()})`;
  return (
    <View style={[style, { backgroundImage } as ViewStyle]}>{children}</View>
  );
}

export function DatePicker(props: DatePickerProps): ReactNode {
  const [day, setDay] = useState(props.value);
  return (
    <form
      className="date-picker"
      lang={props.language}
      onKeyDown={({ key }) => key === 'Escape' && props.onDismiss()}
      onSubmit={event => {
        event.preventDefault();
        props.onPick(day);
      }}
    >
      <input
        type="date"
        aria-label={props.label}
        required
        autoFocus
        value={day}
        min={props.min}
        max={props.max}
        onChange={event => setDay(event.target.value)}
      />
      <button>OK</button>
    </form>
  );
}
