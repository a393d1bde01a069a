import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { AppText } from './AppText';
import { InputBox } from './InputBox';

/** A labelled input with its `error`, or else its `hint`, below. Takes `InputBox`'s props. */
export function TextField({ label, hint, error, style, ...props }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="control" color={colors.textSecondary} style={styles.label}>
        {label}
      </AppText>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...props} />
      {Boolean(error || hint) && (
        <AppText variant="caption" color={error ? colors.booked : colors.textSecondary}>
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.control },
  label: { fontSize: 14 },
});
