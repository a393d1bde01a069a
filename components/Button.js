import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, shadows, tones } from '../styles/colors';
import { TOUCH_TARGET, radii, spacing } from '../styles/spacing';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

const GRADIENT_VARIANTS = ['primary', 'panic'];
const LABEL_COLORS = { danger: colors.booked, text: colors.textAccent };

/**
 * A pill button. `variant` is `primary`, `panic`, `secondary`, `danger` or `text`; `isCompact`
 * gives the size used inside cards. A loading button ignores presses.
 */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled,
  onPress,
  style,
  ...props
}) {
  const hasGradient = GRADIENT_VARIANTS.includes(variant);
  const color = LABEL_COLORS[variant] ?? colors.text;
  const isLarge = !isCompact && variant !== 'text';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isLarge && styles.large,
        hasGradient && isLarge && !disabled && styles.glow,
        variant === 'secondary' && styles.secondary,
        variant === 'danger' && styles.danger,
        variant === 'text' && styles.text,
        style,
      ]}
      {...props}
    >
      {hasGradient && <Gradient name={variant} style={styles.fill} />}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {Icon && <Icon size={isLarge ? 19 : 17} color={color} style={styles.icon} />}
        <AppText
          variant={isLarge && hasGradient ? 'subheading' : 'control'}
          color={color}
          align="center"
          style={[styles.label, isCompact && styles.compactLabel]}
        >
          {label}
        </AppText>
      </View>
      {isLoading && <ActivityIndicator color={color} style={styles.fill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  large: { minHeight: 54, paddingHorizontal: spacing.screen },
  glow: { boxShadow: shadows.glow },
  secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: tones.danger.fill, borderWidth: 1, borderColor: tones.danger.border },
  text: { paddingHorizontal: spacing.xs },
  fill: { position: 'absolute', inset: 0, borderRadius: radii.full },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 7 },
  hidden: { opacity: 0 },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});
