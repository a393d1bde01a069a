import { DarkTheme } from '@react-navigation/native';
import { colors } from '../styles/colors';

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    border: colors.border,
  },
};
