import { StyleSheet } from 'react-native';
import { colors } from '../styles/colors';
import { TOUCH_TARGET, radii } from '../styles/spacing';
import { Touchable } from './Touchable';

/** A round button. `label` is what screen readers say. */
export function IconButton({ icon: Icon, label, color = colors.text, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
});
