import { useWindowDimensions } from 'react-native';

export const PANE_MIN_WIDTHS = { start: 300, main: 380, end: 340 };

/** How many panes the window holds side by side. */
export function useColumns(): 1 | 2 | 3 {
  const { width } = useWindowDimensions();
  const { start, main, end } = PANE_MIN_WIDTHS;
  if (width < main + end) {
    return 1;
  }
  return width < start + main + end ? 2 : 3;
}
