import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { SectionHeader } from '../SectionHeader';

const SOURCE_ICONS = { camera: Camera, library: ImageIcon };

function PickerError({ error }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const message = t(`faults.photo.error.${error.code}`, {
    defaultValue: t('faults.photo.error.unknown'),
  });
  if (error.code !== 'permission_denied') return <Notice tone="danger" message={message} />;

  const action = { label: t('faults.photo.openSettings'), onPress: () => device.openSettings() };
  return <Notice icon={CameraOff} message={message} action={action} />;
}

/** Takes, chooses, previews and removes a report's `photo`, `{name, uri}` or null. */
export function PhotoField({ photo, onChange }) {
  const { t } = useTranslation();
  const picker = usePhotoPicker(onChange);

  return (
    <View style={styles.field}>
      <SectionHeader title={t('faults.photo.label')} />
      {picker.isError && <PickerError error={picker.error} />}
      {photo ? (
        <View>
          <Image
            accessible
            role="img"
            aria-label={t('faults.photo.attached')}
            source={{ uri: photo.uri }}
            style={styles.preview}
          />
          <IconButton
            icon={Trash}
            label={t('faults.photo.remove')}
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        </View>
      ) : (
        <View style={styles.sources}>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <Button
              key={source}
              variant="secondary"
              isCompact
              icon={icon}
              label={t(`faults.photo.source.${source}`)}
              isLoading={picker.isPending && picker.variables === source}
              disabled={picker.isPending && picker.variables !== source}
              onPress={() => picker.mutate(source)}
              style={styles.source}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.control },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.control },
  source: { flexGrow: 1 },
  preview: { width: '100%', height: 170, borderRadius: radii.card, backgroundColor: colors.card },
  removeButton: { position: 'absolute', top: spacing.control, right: spacing.control },
});
