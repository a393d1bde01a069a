import { StyleSheet, View } from 'react-native';
import { useOfficeTime } from '../../hooks/useClock';
import { useFloorAvailability } from '../../hooks/useFloors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReportForm } from '../../hooks/useReportForm';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/spacing';
import { FAULT_CATEGORIES } from '../../utils/faults';
import { Button } from '../Button';
import { OptionTiles } from '../OptionTiles';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { SectionHeader } from '../SectionHeader';
import { CountedTextField } from './CountedTextField';
import { CATEGORY_ICONS } from './faultAppearance';
import { PhotoField } from './PhotoField';
import { RefusalNotice } from './RefusalNotice';
import { ResourceFaults } from './ResourceFaults';
import { ResourceField } from './ResourceField';
import { useKeepFieldVisible } from './useKeepFieldVisible';

function ExistingFaults({ resource }) {
  const { t } = useTranslation();
  const { today } = useOfficeTime();
  const floorFaults = useFloorAvailability(resource.floorId, today).data?.faults ?? [];
  const faults = floorFaults.filter((fault) => fault.resourceId === resource.id);
  if (faults.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('faults.report.existing')} />
      <ResourceFaults resource={resource} faults={faults} isQueueShown={false} />
    </View>
  );
}

/** The report screen's frame and fields. Its props are the arguments of `useReportForm`. */
export function ReportForm({ initialValues, refusedReport }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { values, changeValues, ...form } = useReportForm(initialValues, refusedReport);
  const { scrollProps, wrapperProps, inputProps } = useKeepFieldVisible();

  const categoryOptions = FAULT_CATEGORIES.map((value) => ({
    value,
    label: t(`faults.category.${value}.label`),
    icon: CATEGORY_ICONS[value],
  }));

  const footer = (
    <>
      {form.errorCode && <RefusalNotice code={form.errorCode} />}
      <Button
        label={t(isOnline ? 'faults.report.send' : 'faults.report.sendLater')}
        isLoading={form.isSubmitting}
        disabled={!form.canSubmit}
        onPress={form.submitReport}
      />
    </>
  );

  return (
    <Screen
      title={t('faults.report.title')}
      offlineMessage={t('faults.report.offline')}
      footer={footer}
    >
      <ScrollBody keyboardDismissMode="on-drag" {...scrollProps}>
        <ResourceField
          resource={values.resource}
          onChange={(resource) => changeValues({ resource })}
        />
        <ExistingFaults resource={values.resource} />
        <View style={styles.section}>
          <SectionHeader title={t('faults.report.category')} />
          <OptionTiles
            options={categoryOptions}
            value={values.category}
            onChange={(category) => changeValues({ category })}
          />
        </View>
        <View {...wrapperProps}>
          <CountedTextField
            {...inputProps}
            label={t('faults.report.description')}
            placeholder={t('faults.report.placeholder')}
            value={values.description}
            readOnly={form.isSubmitting}
            onChangeText={(description) => changeValues({ description })}
          />
        </View>
        <PhotoField photo={values.photo} onChange={(photo) => changeValues({ photo })} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.control },
});
