import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { hasErrors } from '../utils/admin/validation';

/**
 * Submits a form through `save()` unless `fieldErrors` holds a message. The returned `errors` stay
 * empty until the first attempt, and `saveError` is what `save()` last rejected with.
 */
export function useFormSubmission(fieldErrors, save) {
  const { haptics } = useServices();
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState(null);

  async function submitForm() {
    if (isSaving) return;
    const isInvalid = hasErrors(fieldErrors);
    setAreErrorsShown(isInvalid);
    if (isInvalid) {
      haptics.signalError();
      return;
    }
    setIsSaving(true);
    setSaveError(null);
    await save().catch(setSaveError);
    setIsSaving(false);
  }

  return { errors: areErrorsShown ? fieldErrors : {}, isSaving, saveError, submitForm };
}
