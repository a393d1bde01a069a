import { useState } from 'react';
import { confirmDiscard, useTrackUnsavedInput } from '../hooks/useDiscardGuard';
import { useTranslation } from '../hooks/useTranslation';
import { Sheet } from './Sheet';

/** Holds the values inside the sheet's portal, so that a text input gets them in the same frame. */
function FormState({ initialValues, onChange, children }) {
  const [values, setValues] = useState(initialValues);

  function changeValues(changes) {
    const newValues = { ...values, ...changes };
    setValues(newValues);
    onChange(newValues);
  }

  return children({ values, onChange: changeValues });
}

/**
 * A sheet, open while mounted, whose `children` are a function of `{values, onChange(changes)}`.
 * Dismissing it with changed values asks first, and reopens it with them if the member declines.
 */
export function FormSheet({ title, initialValues, onOpened, onClose, children }) {
  const { t } = useTranslation();
  const [changedValues, setChangedValues] = useState(null);
  const [isOpen, setIsOpen] = useState(true);
  useTrackUnsavedInput(changedValues !== null);

  async function handleClose() {
    setIsOpen(false);
    if (!changedValues || (await confirmDiscard(t))) onClose();
    else setIsOpen(true);
  }

  return (
    <Sheet isOpen={isOpen} title={title} onOpened={onOpened} onClose={handleClose}>
      <FormState initialValues={changedValues ?? initialValues} onChange={setChangedValues}>
        {children}
      </FormState>
    </Sheet>
  );
}
