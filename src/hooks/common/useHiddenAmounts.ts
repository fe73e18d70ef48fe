import { settingsChanged } from '../../store/slices/settings';
import { useAppDispatch, useAppSelector } from '../data/useStore';

const EUROS = /[+−-]?(?:€\d(?:[\d,.]*\d)?|\d[\d\u00a0\u202f,]*\s€)/g;

interface HiddenAmounts {
  hidden: boolean;
  toggle(): void;
  /** The text, with dots for its euro amounts while they are hidden. */
  mask(text: string): string;
}

export function useHiddenAmounts(): HiddenAmounts {
  const dispatch = useAppDispatch();
  const hidden = useAppSelector(state => state.settings.amountsHidden);
  return {
    hidden,
    toggle: () => dispatch(settingsChanged({ amountsHidden: !hidden })),
    mask: text => (hidden ? text.replace(EUROS, '••••') : text),
  };
}
