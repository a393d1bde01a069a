import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { validateName } from '../../utils/admin/validation';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { TextField } from '../TextField';
import { FormSheet } from './FormSheet';

function NameForm({ values, onChange, placeholder, autoFocus, onSubmit, children }) {
  const { t, formatError } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState(null);
  const nameError = validateName(values.name, t);

  async function submitName() {
    setIsSubmitted(true);
    if (nameError || isSaving) return;
    setIsSaving(true);
    setSaveError(null);
    await onSubmit(values.name.trim()).catch(setSaveError);
    setIsSaving(false);
  }

  return (
    <>
      <TextField
        label={t('admin.name')}
        value={values.name}
        placeholder={placeholder}
        error={isSubmitted && nameError}
        autoFocus={autoFocus}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(name) => onChange({ name })}
        onSubmitEditing={submitName}
      />
      {saveError && <Notice tone="danger" message={formatError(saveError)} />}
      <Button label={t('common.save')} isLoading={isSaving} onPress={submitName} />
      {children}
    </>
  );
}

/** Asks for a name. `onSubmit(name)` returns a promise, whose error is shown in the sheet. */
export function NameSheet({ title, initialName, onClose, ...formProps }) {
  return (
    <FormSheet title={title} initialValues={{ name: initialName }} onClose={onClose}>
      {(form) => <NameForm {...form} {...formProps} />}
    </FormSheet>
  );
}
