import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';
import { getResourceIcon } from '../resourceIcons';
import { Sheet } from '../Sheet';
import { AlternativeList } from './AlternativeList';
import { SheetHeader } from './SheetHeader';

/** "Just taken" with alternatives, for the `conflict` of a booking `flow`. */
export function Conflict({ flow, onOtherTime = flow.dismissConflict }) {
  const { t } = useTranslation();
  const { resource, range } = flow.conflict;
  const title = t('bookings.conflict.title');
  useAnnouncement(title);

  return (
    <>
      <SheetHeader
        icon={getResourceIcon(resource)}
        tone="danger"
        title={title}
        subtitle={t('bookings.conflict.message', { name: resource.name })}
      />
      <AlternativeList resource={resource} range={range} flow={flow} />
      <Button variant="text" label={t('bookings.otherTime')} onPress={onOtherTime} />
    </>
  );
}

/** `Conflict` in a sheet of its own, for entry points other than the Resource sheet. */
export function ConflictSheet({ flow }) {
  if (!flow.conflict) return null;
  return (
    <Sheet isOpen onClose={flow.dismissConflict}>
      <Conflict flow={flow} />
    </Sheet>
  );
}
