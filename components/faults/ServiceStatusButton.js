import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServiceStatus } from '../../hooks/useServiceStatus';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';

/** Sets `resource` out of service or back in service. Takes `Button`'s props. */
export function ServiceStatusButton({ resource, ...props }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { confirmOutOfService, returnToService, isPending } = useServiceStatus();
  const isInService = resource.status === 'active';

  return (
    <Button
      icon={isInService ? Ban : CircleCheck}
      label={t(isInService ? 'faults.service.remove' : 'faults.service.return')}
      isLoading={isPending}
      disabled={!isOnline}
      onPress={() => (isInService ? confirmOutOfService(resource) : returnToService(resource))}
      {...props}
    />
  );
}
