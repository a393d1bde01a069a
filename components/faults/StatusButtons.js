import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/spacing';
import { getTargetStatuses } from '../../utils/faults';
import { Button } from '../Button';

/** One button per status that `fault` can move to. Calls `onSelect({fault, status})`. */
export function StatusButtons({ fault, onSelect }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.row}>
      {getTargetStatuses(fault).map((status) => (
        <Button
          key={status}
          variant="secondary"
          isCompact
          label={t(`faults.status.${status}`)}
          disabled={!isOnline}
          onPress={() => onSelect({ fault, status })}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
