import { useTranslation } from '../../hooks/useTranslation';
import { FormSheet } from '../FormSheet';
import { StatusChangeForm } from './StatusChangeForm';

/** Shown while it is mounted. Dismissing it with a typed note asks first. */
export function StatusChangeSheet({ fault, status, onClose }) {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t(`faults.change.title.${status}`)}
      initialValues={{ note: '' }}
      onClose={onClose}
    >
      {({ values, onChange }) => (
        <StatusChangeForm
          fault={fault}
          status={status}
          note={values.note}
          onNoteChange={(note) => onChange({ note })}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
