import { useTranslation } from '../hooks/useTranslation';
import { useOverlayStore } from '../stores/overlayStore';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Shows the question of `requestConfirmation`. A null `cancelLabel` leaves only one button. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const confirmation = useOverlayStore((state) => state.confirmation);
  if (!confirmation) return null;

  const { confirmLabel, cancelLabel = t('common.cancel'), answer, ...dialogProps } = confirmation;
  return (
    <Dialog {...dialogProps} onClose={() => answer(false)}>
      <Button
        label={confirmLabel}
        variant={confirmation.isDestructive ? 'panic' : 'primary'}
        onPress={() => answer(true)}
      />
      {cancelLabel && <Button label={cancelLabel} variant="text" onPress={() => answer(false)} />}
    </Dialog>
  );
}
