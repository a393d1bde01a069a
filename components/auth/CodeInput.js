import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, shadows } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { CODE_LENGTH, updateSignInCode } from '../../utils/signInCode';
import { AppText } from '../AppText';

/** One real input lies over the digit boxes, so paste, autofill and screen readers work. */
export function CodeInput({ code, onChange, isInvalid }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={(text) => onChange(updateSignInCode(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 340, alignSelf: 'center' },
  boxes: { flexDirection: 'row', gap: spacing.control },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  activeBox: { borderColor: colors.accent, boxShadow: shadows.halo },
  invalidBox: { borderColor: colors.booked },
  // iOS ignores touches below an opacity of 0.01, and `caretHidden` removes Android's paste menu.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.control, fontSize: 1 },
});
