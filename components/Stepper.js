import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { spacing } from '../styles/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A labelled number with minus and plus buttons. `valueLabel` replaces the bare number. */
export function Stepper({ label, value, valueLabel = value, min, max, step = 1, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="control" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText aria-live="polite" variant="subheading" align="center" style={styles.value}>
        {valueLabel}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.control },
  label: { flex: 1 },
  value: { minWidth: 36 },
});
