import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { surfaces } from '../../../styles/surfaces';

const HEIGHT_RATIO = 0.3;

/** The card that holds a plan, its upload or its placeholder. It takes any spare height. */
export function PlanFrame({ style, children }) {
  const minHeight = useWindowDimensions().height * HEIGHT_RATIO;
  return <View style={[surfaces.card, styles.frame, { minHeight }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.control,
    padding: spacing.card,
    overflow: 'hidden',
    backgroundColor: colors.mapBackground,
  },
});
