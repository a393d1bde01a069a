import { Text } from 'react-native';
import { colors } from '../styles/colors';
import { typography } from '../styles/typography';

export const MAX_FONT_SCALE = 1.6;

/** All text. `variant` is a key of `typography`. */
export function AppText({ variant = 'body', color = colors.text, align, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
