import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../stores/overlayStore';
import { isTextTooLong } from '../utils/faults';
import { useCentreOnResource } from './useCentreOnResource';
import { useDiscardGuard } from './useDiscardGuard';
import { useIsPickingPhoto } from './usePhotoPicker';
import { useReportQueue, useSubmitReport } from './useReportQueue';
import { useTranslation } from './useTranslation';

/**
 * The state and submission of the report form. `initialValues` is `{resource, category,
 * description, photo}`; `refusedReport` is the queued report that the form corrects, if any.
 */
export function useReportForm(initialValues, refusedReport) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { device, haptics } = useServices();
  const centreOnResource = useCentreOnResource();
  const reportQueue = useReportQueue();
  const isPickingPhoto = useIsPickingPhoto();
  const submission = useSubmitReport();

  const [id] = useState(() => refusedReport?.id ?? device.createId());
  const [values, setValues] = useState(initialValues);
  const [errorCode, setErrorCode] = useState(refusedReport?.refusalCode ?? null);

  const hasChanges =
    values.description.trim() !== initialValues.description ||
    values.photo?.name !== initialValues.photo?.name;
  // A report that is being sent is already in the queue, so leaving loses nothing.
  const markSaved = useDiscardGuard(hasChanges && !submission.isPending);

  function changeValues(changes) {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
    setErrorCode(null);
  }

  function showError(code) {
    haptics.signalError();
    setErrorCode(code);
  }

  function handleOutcome({ outcome, refusalCode }) {
    if (outcome === 'refused') {
      // The form still holds a new report, so the queue needs no copy.
      if (!refusedReport) reportQueue.discardReport(id);
      showError(refusalCode);
      return;
    }
    haptics.signalSuccess();
    markSaved();
    showToast(t(`faults.report.outcome.${outcome}`));
    if (outcome === 'sent') centreOnResource(values.resource);
    else navigation.popTo('MyReports');
  }

  function submitReport() {
    setErrorCode(null);
    submission.mutate(
      { id, ...values },
      { onSuccess: handleOutcome, onError: () => showError('storage_failed') },
    );
  }

  return {
    values,
    errorCode,
    changeValues,
    submitReport,
    canSubmit: !isPickingPhoto && !isTextTooLong(values.description),
    isSubmitting: submission.isPending,
  };
}
