import MapPin from 'lucide-react-native/icons/map-pin';
import { useMembership } from '../../hooks/useAccount';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { useUpdateMembership } from '../../hooks/useUpdateMembership';
import { Card } from '../Card';
import { SwitchRow } from '../SwitchRow';

export function LocationSharingSetting() {
  const { t } = useTranslation();
  const membership = useMembership();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const update = useUpdateMembership();

  // `mutate` drops its callbacks on unmount, but a failure must be shown after leaving the screen.
  function saveSharing(shareLocation) {
    update
      .mutateAsync({ shareLocation })
      .catch((error) => showError(error, () => saveSharing(shareLocation)));
  }

  return (
    <Card>
      <SwitchRow
        icon={MapPin}
        title={t('settings.sharing.title')}
        subtitle={t('settings.sharing.description')}
        value={(update.isPending ? update.variables : membership).shareLocation}
        disabled={!isOnline}
        onValueChange={saveSharing}
      />
    </Card>
  );
}
