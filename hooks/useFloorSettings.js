import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../stores/overlayStore';
import { formatWidthInput, parseFloorSize } from '../utils/admin/floorForm';
import { getAspectRatio } from '../utils/admin/floorSize';
import { validateName, validateWidth } from '../utils/admin/validation';
import { useAdminDeletion } from './useAdminDeletion';
import { useUpdateFloor } from './useAdminFloors';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmission } from './useFormSubmission';
import { usePlanUpload } from './usePlanUpload';
import { useTranslation } from './useTranslation';

/** The state of the form that changes `floor`. Only the fields that the admin changed are sent. */
export function useFloorSettings(floor) {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const upload = usePlanUpload();
  const updateFloor = useUpdateFloor(floor.id);
  const { requestDeletion, isDeleting } = useAdminDeletion('floor');
  const [input, setInput] = useState({});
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

  async function saveFloor() {
    const { widthText, ...fields } = input;
    const scale = requiresPreview && {
      widthM: size.widthM,
      planImageUrl: upload.plan?.planImageUrl,
    };
    const { name } = await updateFloor.mutateAsync({ ...fields, ...scale });
    showToast(t('admin.floor.saved', { name }));
    closeScreen();
  }

  function openPreview() {
    const { matchAppColours } = values;
    const mapImageUrl = matchAppColours ? plan.darkImageUrl : plan.planImageUrl;
    setPreviewFloor({ id: floor.id, ...size, matchAppColours, mapImageUrl });
  }

  const submission = useFormSubmission(errors, async () =>
    requiresPreview && !previewFloor ? openPreview() : saveFloor(),
  );

  async function deleteFloor() {
    if (await requestDeletion(floor)) closeScreen();
  }

  return {
    ...submission,
    values,
    plan,
    size,
    upload,
    previewFloor,
    hasChanges,
    requiresPreview,
    isDeleting,
    changeValues: (changes) => setInput((current) => ({ ...current, ...changes })),
    closePreview: () => setPreviewFloor(null),
    deleteFloor,
  };
}
