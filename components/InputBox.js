import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SheetContext } from '../context/SheetContext';
import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';
import { surfaces } from '../styles/surfaces';
import { fonts } from '../styles/typography';
import { MAX_FONT_SCALE } from './AppText';

/** The bordered text input of `TextField` and `SearchField`. */
export function InputBox({ icon: Icon, trailing, footer, isInvalid, onFocus, onBlur, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <View
      style={[
        surfaces.control,
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      <View style={styles.row}>
        {Icon && <Icon size={18} color={colors.textSecondary} />}
        <Input
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {trailing}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.card, paddingHorizontal: spacing.inset },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.booked },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: 14, textAlignVertical: 'top' },
});
