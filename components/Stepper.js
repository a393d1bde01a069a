import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTranslation } from '../hooks/useTranslation';
import { spacing } from '../styles/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A labelled number with minus and plus buttons. `valueLabel` replaces the bare number. */
export function Stepper({ label, value, valueLabel = value, min, max, step = 1, onChange }) {
  const { t } = useTranslation();
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped && String(valueLabel));

  function changeValue(newValue) {
    setHasStepped(true);
    onChange(newValue);
  }

  return (
    <View style={styles.row}>
      <AppText variant="control" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <AppText variant="subheading" align="center" style={styles.value}>
        {valueLabel}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.control },
  label: { flex: 1 },
  value: { minWidth: 36 },
});
