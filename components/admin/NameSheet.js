import { useRef } from 'react';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useTranslation } from '../../hooks/useTranslation';
import { validateName } from '../../utils/admin/validation';
import { Button } from '../Button';
import { FormSheet } from '../FormSheet';
import { Notice } from '../Notice';
import { TextField } from '../TextField';

function NameForm({ values, onChange, placeholder, inputRef, onSubmit, children }) {
  const { t, formatError } = useTranslation();
  const { errors, isSaving, saveError, submitForm } = useFormSubmission(
    { name: validateName(values.name, t) },
    () => onSubmit(values.name.trim()),
  );

  return (
    <>
      <TextField
        ref={inputRef}
        label={t('admin.name')}
        value={values.name}
        placeholder={placeholder}
        error={errors.name}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(name) => onChange({ name })}
        onSubmitEditing={submitForm}
      />
      {saveError && <Notice tone="danger" message={formatError(saveError)} />}
      <Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />
      {children}
    </>
  );
}

/** Asks for a name. `onSubmit(name)` returns a promise, whose error is shown in the sheet. */
export function NameSheet({ title, initialName, onClose, ...formProps }) {
  const inputRef = useRef(null);
  return (
    <FormSheet
      title={title}
      initialValues={{ name: initialName }}
      onOpened={initialName ? undefined : () => inputRef.current?.focus()}
      onClose={onClose}
    >
      {(form) => <NameForm {...form} {...formProps} inputRef={inputRef} />}
    </FormSheet>
  );
}
