import ImagePlus from 'lucide-react-native/icons/image-plus';
import Palette from 'lucide-react-native/icons/palette';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { IconTile } from '../../IconTile';
import { Notice } from '../../Notice';
import { SectionHeader } from '../../SectionHeader';
import { SwitchRow } from '../../SwitchRow';
import { PlanFrame } from './PlanFrame';
import { PlanPreview } from './PlanPreview';
import { PlanSources } from './PlanSources';
import { UploadProgress } from './UploadProgress';

function PlanPlaceholder() {
  const { t } = useTranslation();
  return (
    <PlanFrame style={styles.placeholder}>
      <IconTile icon={ImagePlus} size={56} />
      <AppText variant="subheading" align="center">
        {t('admin.plan.emptyTitle')}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} align="center">
        {t('admin.plan.emptyMessage')}
      </AppText>
    </PlanFrame>
  );
}

function UploadFailure({ error, onRetry }) {
  const { t, formatError } = useTranslation();
  const { device } = useServices();
  const message = t(`admin.plan.error.${error.code}`, { defaultValue: formatError(error) });

  function getAction() {
    if (error.isTransient) return { label: t('common.retry'), onPress: onRetry };
    if (error.code !== 'permission_denied') return undefined;
    return { label: t('admin.plan.openSettings'), onPress: device.openSettings };
  }

  return <Notice tone="danger" message={message} action={getAction()} />;
}

/** Shows `plan`, which can be null, and lets the admin upload another through `usePlanUpload`. */
export function PlanField({ plan, upload, matchAppColours, widthLabel, error, onChange }) {
  const { t } = useTranslation();
  const { transfer, failure } = upload;

  function renderFrame() {
    if (transfer) return <UploadProgress transfer={transfer} onCancel={upload.cancelUpload} />;
    if (!plan) return <PlanPlaceholder />;
    return <PlanPreview plan={plan} matchAppColours={matchAppColours} widthLabel={widthLabel} />;
  }

  return (
    <>
      {failure && <UploadFailure error={failure.error} onRetry={upload.retryUpload} />}
      {error && !failure && !transfer && <Notice tone="danger" message={error} />}
      {renderFrame()}
      {plan && (
        <>
          <Card>
            <SwitchRow
              icon={Palette}
              title={t('admin.plan.matchColours')}
              subtitle={t('admin.plan.matchColoursHint')}
              value={matchAppColours}
              onValueChange={(value) => onChange({ matchAppColours: value })}
            />
          </Card>
          <SectionHeader title={t('admin.plan.replace')} />
        </>
      )}
      <PlanSources upload={upload} />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', borderStyle: 'dashed', borderColor: colors.textAccent },
});
