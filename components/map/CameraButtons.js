import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing, TOUCH_TARGET } from '../../styles/spacing';
import { IconButton } from '../IconButton';

/** Returns the part of `viewport` that `buttonCount` buttons cover. */
export function getCameraButtonsBox(viewport, buttonCount) {
  const bottom = viewport.height - viewport.bottomInset;
  return {
    left: viewport.width - spacing.card - TOUCH_TARGET,
    top: bottom - buttonCount * (TOUCH_TARGET + spacing.control),
    right: viewport.width,
    bottom,
  };
}

export function CameraButtons({ viewport, onFit, onRotate }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.column, { bottom: viewport.bottomInset + spacing.control }]}>
      {onRotate && <IconButton icon={RotateCw} label={t('map.rotate')} onPress={onRotate} />}
      <IconButton icon={Scan} label={t('map.fit')} onPress={onFit} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: spacing.card, gap: spacing.control },
});
