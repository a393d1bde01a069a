import { useState } from 'react';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { useTranslation } from '../../hooks/useTranslation';
import { Sheet } from '../Sheet';
import { StatusChangeForm } from './StatusChangeForm';

/** Shown while it is mounted. Dismissing it with a typed note asks first. */
export function StatusChangeSheet({ fault, status, onClose }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const [note, setNote] = useState('');

  async function handleDismiss() {
    setIsOpen(false);
    if (note.trim() === '' || (await confirmDiscard(t))) onClose();
    else setIsOpen(true);
  }

  return (
    <Sheet isOpen={isOpen} title={t(`faults.change.title.${status}`)} onClose={handleDismiss}>
      <StatusChangeForm
        fault={fault}
        status={status}
        initialNote={note}
        onNoteChange={setNote}
        onDone={onClose}
      />
    </Sheet>
  );
}
