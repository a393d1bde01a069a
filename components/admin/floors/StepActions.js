import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../../hooks/useOverlay';
import { useTranslation } from '../../../hooks/useTranslation';
import { spacing } from '../../../styles/spacing';
import { Button } from '../../Button';
import { IconButton } from '../../IconButton';
import { Notice } from '../../Notice';

/**
 * The footer of a form step: the failed save's `error` and a `Button`. `onPrevious` adds a button
 * for the previous step, and also handles Android's back button.
 */
export function StepActions({ error, onPrevious, ...buttonProps }) {
  const { t, formatError } = useTranslation();
  useBackButton(Boolean(onPrevious), onPrevious);
  return (
    <>
      {error && <Notice tone="danger" message={formatError(error)} />}
      <View style={styles.row}>
        {onPrevious && (
          <IconButton icon={ChevronLeft} label={t('admin.wizard.previous')} onPress={onPrevious} />
        )}
        <Button style={styles.button} {...buttonProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  button: { flex: 1 },
});
