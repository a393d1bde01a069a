import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { parseFloorSize, suggestNameAndLevel } from '../utils/admin/floorForm';
import { hasErrors, validateName, validateWidth } from '../utils/admin/validation';
import { useCreateFloor, useSaveBuilding } from './useAdminFloors';
import { useDiscardGuard } from './useDiscardGuard';
import { usePlanUpload } from './usePlanUpload';
import { useTranslation } from './useTranslation';

/** The last step takes place in the floor editor. */
export const WIZARD_STEPS = ['building', 'plan', 'scale', 'desks'];

const VALIDATORS = {
  building: ({ buildingId, buildingName, name }, t) => ({
    buildingName: !buildingId && validateName(buildingName, t),
    name: validateName(name, t),
  }),
  plan: ({ plan }, t) => ({ plan: !plan && t('admin.plan.required') }),
  scale: ({ widthText }, t) => ({ widthText: validateWidth(widthText, t) }),
};

/** The state of the "Add floor" form. A `buildingId` of null stands for a new building. */
export function useFloorWizard(buildings, initialBuildingId) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { haptics } = useServices();
  const upload = usePlanUpload();
  const saveBuilding = useSaveBuilding();
  const createFloor = useCreateFloor();
  const [stepIndex, setStepIndex] = useState(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [input, setInput] = useState({});
  const markSaved = useDiscardGuard(stepIndex > 0 || Object.keys(input).length > 0);

  const [defaults] = useState({
    buildingId: initialBuildingId ?? buildings[0]?.id ?? null,
    buildingName: '',
    widthText: '',
    matchAppColours: true,
  });
  const { buildingId } = { ...defaults, ...input };
  const floors = buildings.find((building) => building.id === buildingId)?.floors ?? [];
  const values = { ...defaults, ...input, ...suggestNameAndLevel(input, floors, t) };
  const step = WIZARD_STEPS[stepIndex];
  const errors = VALIDATORS[step]({ ...values, plan: upload.plan }, t);
  const size = parseFloorSize(values.widthText, upload.plan);
  const isSaving = saveBuilding.isPending || createFloor.isPending;

  const changeValues = (changes) => setInput((current) => ({ ...current, ...changes }));

  function openStep(index) {
    setIsSubmitted(false);
    setStepIndex(index);
  }

  function saveFloor(savedBuildingId) {
    const { name, level, matchAppColours } = values;
    const { planImageUrl } = upload.plan;
    const floor = { name, level, matchAppColours, planImageUrl, widthM: size.widthM };
    createFloor.mutate(
      { ...floor, buildingId: savedBuildingId },
      {
        onSuccess({ id }) {
          markSaved();
          navigation.replace('AdminFloorEditor', { floorId: id });
        },
      },
    );
  }

  function saveBuildingAndFloor() {
    saveBuilding.mutate(
      { name: values.buildingName },
      {
        onSuccess({ id }) {
          // If saving the floor fails, the next attempt must not create the building again.
          changeValues({ buildingId: id });
          saveFloor(id);
        },
      },
    );
  }

  function submitStep() {
    if (isSaving) return;
    if (hasErrors(errors)) {
      haptics.signalError();
      setIsSubmitted(true);
    } else if (step !== 'scale') {
      openStep(stepIndex + 1);
    } else if (buildingId) {
      saveFloor(buildingId);
    } else {
      saveBuildingAndFloor();
    }
  }

  return {
    stepIndex,
    values,
    errors: isSubmitted ? errors : {},
    size,
    upload,
    isSaving,
    saveError: createFloor.error ?? (buildingId ? null : saveBuilding.error),
    changeValues,
    submitStep,
    openPreviousStep: () => openStep(stepIndex - 1),
  };
}
