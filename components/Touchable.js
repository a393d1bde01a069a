import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../styles/spacing';

/** The base of every control: a role, a full-size target, and pressed and disabled looks. */
export function Touchable({ role = 'button', disabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
