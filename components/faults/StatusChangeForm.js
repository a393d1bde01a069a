import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useChangeFaultStatus } from '../../hooks/useFaults';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../stores/overlayStore';
import { isTextTooLong } from '../../utils/faults';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { CountedTextField } from './CountedTextField';
import { STATUS_ICONS, STATUS_TONES } from './faultAppearance';
import { ReportSummary } from './ReportSummary';

function ConflictNotice({ fault }) {
  const { t } = useTranslation();
  const { actorName, note } = fault.history.at(-1);
  const message = t(note ? 'faults.change.conflictWithNote' : 'faults.change.conflict', {
    name: actorName,
    status: t(`faults.inlineStatus.${fault.status}`),
    note,
  });
  useAnnouncement(message);
  return <Notice icon={Users} message={message} />;
}

/** Moves `fault` to `status` with a note. If a colleague was faster, it shows their change. */
export function StatusChangeForm({ fault, status, note, onNoteChange, onDone }) {
  const { t, formatError } = useTranslation();
  const mutation = useChangeFaultStatus();
  const [isNoteMissing, setIsNoteMissing] = useState(false);
  const [changedFault, setChangedFault] = useState(null);
  const expectedStatus = (changedFault ?? fault).status;
  const isNoteRequired = status === 'rejected';

  function changeNote(text) {
    setIsNoteMissing(false);
    onNoteChange(text);
  }

  function submitChange() {
    if (isNoteRequired && note.trim() === '') {
      setIsNoteMissing(true);
      return;
    }
    mutation.mutate(
      { faultId: fault.id, status, expectedStatus, note: note.trim() },
      {
        onSuccess() {
          showToast(t(`faults.change.done.${status}`, { name: fault.resource.name }));
          onDone();
        },
        onError(error) {
          if (error.code === 'fault_changed') setChangedFault(error.details.fault);
        },
      },
    );
  }

  return (
    <>
      <ReportSummary report={fault} tone={STATUS_TONES[status]} />
      {changedFault && <ConflictNotice fault={changedFault} />}
      <CountedTextField
        label={t(isNoteRequired ? 'faults.change.reason' : 'faults.change.note')}
        placeholder={t(`faults.change.placeholder.${status}`)}
        hint={t('faults.change.hint')}
        error={isNoteMissing ? t('faults.change.reasonRequired') : undefined}
        value={note}
        onChangeText={changeNote}
      />
      {mutation.isError && mutation.error.code !== 'fault_changed' && (
        <Notice tone="danger" message={formatError(mutation.error)} />
      )}
      {expectedStatus === status ? (
        <Button label={t('common.done')} onPress={onDone} />
      ) : (
        <Button
          icon={STATUS_ICONS[status]}
          label={t(`faults.change.confirm.${status}`)}
          isLoading={mutation.isPending}
          disabled={isTextTooLong(note)}
          onPress={submitChange}
        />
      )}
    </>
  );
}
