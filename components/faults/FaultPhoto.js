import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { Image, StyleSheet, View } from 'react-native';
import { useImageFile } from '../../hooks/useImageFile';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { Notice } from '../Notice';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Touchable } from '../Touchable';

const PREVIEW_HEIGHT = 200;

/** The preview of a fault's photo, which opens it at full size. */
export function FaultPhoto({ photoUrl }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const file = useImageFile(photoUrl);

  if (file.data) {
    return (
      <Touchable
        aria-label={t('faults.photo.open')}
        onPress={() => navigation.navigate('FaultPhoto', { photoUrl })}
      >
        <Image source={{ uri: file.data }} style={styles.photo} />
        <View style={styles.expandIcon}>
          <Maximize2 size={16} color={colors.text} />
        </View>
      </Touchable>
    );
  }
  if (file.isError) {
    const action = { label: t('common.retry'), onPress: () => file.refetch() };
    return (
      <Notice
        tone="neutral"
        icon={ImageOff}
        message={t('faults.photo.loadFailed')}
        action={action}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock width="100%" height={PREVIEW_HEIGHT} borderRadius={radii.tile} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: PREVIEW_HEIGHT, borderRadius: radii.tile },
  expandIcon: {
    position: 'absolute',
    right: spacing.control,
    bottom: spacing.control,
    padding: spacing.control,
    borderRadius: radii.full,
    backgroundColor: colors.backdrop,
  },
});
