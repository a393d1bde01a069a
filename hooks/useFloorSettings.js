import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../stores/overlayStore';
import { formatWidthInput, parseFloorSize } from '../utils/admin/floorForm';
import { getAspectRatio } from '../utils/admin/floorSize';
import { hasErrors, validateName, validateWidth } from '../utils/admin/validation';
import { useAdminDeletion } from './useAdminDeletion';
import { useUpdateFloor } from './useAdminFloors';
import { useDiscardGuard } from './useDiscardGuard';
import { usePlanUpload } from './usePlanUpload';
import { useTranslation } from './useTranslation';

/** The state of the form that changes `floor`. Only the fields that the admin changed are sent. */
export function useFloorSettings(floor) {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const { haptics } = useServices();
  const upload = usePlanUpload();
  const updateFloor = useUpdateFloor(floor.id);
  const { requestDeletion, isDeleting } = useAdminDeletion('floor');
  const [input, setInput] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [previewFloor, setPreviewFloor] = useState(null);

  const savedValues = { ...floor, widthText: formatWidthInput(floor.widthM, language) };
  const values = { ...savedValues, ...input };
  const plan = upload.plan ?? { ...floor, aspectRatio: getAspectRatio(floor) };
  const size = parseFloorSize(values.widthText, plan);
  const errors = {
    name: validateName(values.name, t),
    widthText: validateWidth(values.widthText, t),
  };

  const requiresPreview = Boolean(upload.plan) || values.widthText !== savedValues.widthText;
  const hasChanges =
    requiresPreview || Object.keys(input).some((field) => input[field] !== savedValues[field]);
  const markSaved = useDiscardGuard(hasChanges || Boolean(upload.transfer));

  function closeScreen() {
    markSaved();
    navigation.goBack();
  }

  function saveFloor() {
    const { widthText, ...fields } = input;
    const scale = requiresPreview && {
      widthM: size.widthM,
      planImageUrl: upload.plan?.planImageUrl,
    };
    updateFloor.mutate(
      { ...fields, ...scale },
      {
        onSuccess({ name }) {
          showToast(t('admin.floor.saved', { name }));
          closeScreen();
        },
      },
    );
  }

  function submitForm() {
    if (hasErrors(errors)) {
      haptics.signalError();
      setIsSubmitted(true);
    } else if (requiresPreview) {
      const { matchAppColours } = values;
      const mapImageUrl = matchAppColours ? plan.darkImageUrl : plan.planImageUrl;
      setPreviewFloor({ id: floor.id, ...size, matchAppColours, mapImageUrl });
    } else {
      saveFloor();
    }
  }

  async function deleteFloor() {
    if (await requestDeletion(floor)) closeScreen();
  }

  return {
    values,
    errors: isSubmitted ? errors : {},
    plan,
    size,
    upload,
    previewFloor,
    hasChanges,
    requiresPreview,
    isSaving: updateFloor.isPending,
    saveError: updateFloor.error,
    isDeleting,
    changeValues: (changes) => setInput((current) => ({ ...current, ...changes })),
    submitForm,
    closePreview: () => setPreviewFloor(null),
    saveFloor,
    deleteFloor,
  };
}
