import { StyleSheet } from 'react-native';
import { colors } from './colors';
import { radii } from './spacing';

/** Fills and borders that several components share. */
export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  control: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.border },
  selected: { backgroundColor: colors.selected, borderColor: colors.accent },
});
