import {createContext, useContext} from 'react';
import {TONES, type ColorName, type Tone} from '@/theme';

export const IsOnCourtContext = createContext(false);

/** A court card is dark in both themes, so a tone has other colours inside one. */
export function useToneColors(tone: Tone): {foreground: ColorName; background: ColorName} {
  const isOnCourt = useContext(IsOnCourtContext);
  if (!isOnCourt) {
    return TONES[tone];
  }
  return {
    foreground: TONES[tone].onCourt,
    background: tone === 'primary' ? 'courtBadge' : 'courtInset',
  };
}
