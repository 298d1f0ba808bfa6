import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Palette } from './tokens';

export * from './tokens';

export function useColors(): Palette {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
