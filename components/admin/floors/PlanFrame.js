import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { surfaces } from '../../../styles/surfaces';

const HEIGHT_RATIO = 0.36;

/** The card that holds a plan, its upload or its placeholder, all at the same height. */
export function PlanFrame({ style, children }) {
  const minHeight = useWindowDimensions().height * HEIGHT_RATIO;
  return <View style={[surfaces.card, styles.frame, { minHeight }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    gap: spacing.control,
    padding: spacing.card,
    overflow: 'hidden',
    backgroundColor: colors.mapBackground,
  },
});
