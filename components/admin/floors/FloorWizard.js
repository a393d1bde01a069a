import { WIZARD_STEPS, useFloorWizard } from '../../../hooks/useFloorWizard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../hooks/useTranslation';
import { formatWidthLabel } from '../../../utils/admin/floorForm';
import { AppText } from '../../AppText';
import { Screen } from '../../Screen';
import { ScrollBody } from '../../ScrollBody';
import { BuildingFields } from './BuildingFields';
import { FloorNameFields, WidthField } from './FloorFields';
import { PlanField } from './PlanField';
import { PlanPreview } from './PlanPreview';
import { StepActions } from './StepActions';
import { WizardProgress } from './WizardProgress';

/** Leads through building, plan and scale, then opens the editor for the first desk. */
export function FloorWizard({ buildings, initialBuildingId }) {
  const { t, language } = useTranslation();
  const isOnline = useIsOnline();
  const wizard = useFloorWizard(buildings, initialBuildingId);
  const { stepIndex, values, errors, size, upload } = wizard;
  const step = WIZARD_STEPS[stepIndex];
  const form = { values, errors, onChange: wizard.changeValues };
  const isLastStep = step === 'scale';

  const footer = (
    <StepActions
      label={isLastStep ? t('admin.wizard.finish') : t('admin.wizard.next')}
      error={wizard.saveError}
      isLoading={isLastStep && wizard.isSaving}
      disabled={Boolean(upload.transfer) || (isLastStep && !isOnline)}
      onPress={wizard.submitForm}
      onPrevious={stepIndex > 0 ? wizard.openPreviousStep : undefined}
    />
  );

  return (
    <Screen
      title={t('admin.floor.add')}
      subtitle={t('admin.wizard.progress', { number: stepIndex + 1, count: WIZARD_STEPS.length })}
      footer={footer}
    >
      <ScrollBody key={step}>
        <WizardProgress steps={WIZARD_STEPS} stepIndex={stepIndex} />
        <AppText role="heading" variant="heading">
          {t(`admin.wizard.question.${step}`)}
        </AppText>
        {step === 'building' && (
          <>
            <BuildingFields buildings={buildings} {...form} />
            <FloorNameFields {...form} />
          </>
        )}
        {step === 'plan' && (
          <PlanField
            plan={upload.plan}
            upload={upload}
            matchAppColours={values.matchAppColours}
            error={errors.plan}
            onChange={wizard.changeValues}
          />
        )}
        {step === 'scale' && (
          <>
            <WidthField {...form} size={size} onSubmitEditing={wizard.submitForm} />
            <PlanPreview
              plan={upload.plan}
              matchAppColours={values.matchAppColours}
              widthLabel={formatWidthLabel(size, language)}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
