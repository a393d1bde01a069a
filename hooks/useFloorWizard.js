import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { parseFloorSize, suggestNameAndLevel } from '../utils/admin/floorForm';
import { validateName, validateWidth } from '../utils/admin/validation';
import { useCreateFloor, useSaveBuilding } from './useAdminFloors';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmission } from './useFormSubmission';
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
  const upload = usePlanUpload();
  const saveBuilding = useSaveBuilding();
  const createFloor = useCreateFloor();
  const [stepIndex, setStepIndex] = useState(0);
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
  const size = parseFloorSize(values.widthText, upload.plan);

  const changeValues = (changes) => setInput((current) => ({ ...current, ...changes }));

  async function createBuilding() {
    const { id } = await saveBuilding.mutateAsync({ name: values.buildingName });
    // If saving the floor fails, the next attempt must not create the building again.
    changeValues({ buildingId: id });
    return id;
  }

  async function saveFloor() {
    const floor = await createFloor.mutateAsync({
      buildingId: buildingId ?? (await createBuilding()),
      name: values.name,
      level: values.level,
      matchAppColours: values.matchAppColours,
      planImageUrl: upload.plan.planImageUrl,
      widthM: size.widthM,
    });
    markSaved();
    navigation.replace('AdminFloorEditor', { floorId: floor.id });
  }

  const submission = useFormSubmission(
    VALIDATORS[step]({ ...values, plan: upload.plan }, t),
    async () => (step === 'scale' ? saveFloor() : setStepIndex(stepIndex + 1)),
  );

  return {
    ...submission,
    stepIndex,
    values,
    size,
    upload,
    changeValues,
    openPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
