import { useColorScheme } from 'react-native';
import palette from '@/constants/palette.json';

export type Colour = keyof typeof palette.light;

/** The palette as values, for what a class cannot colour: icons, gradients, drawings and navigators. */
export function usePalette(): Record<Colour, string> {
  return palette[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
