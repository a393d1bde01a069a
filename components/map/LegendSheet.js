import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { getLevelOfDetail } from '../../utils/map/levelOfDetail';
import { createPinPaths } from '../../utils/map/pinPaths';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { OverscanSvg } from './OverscanSvg';
import { PinPaths } from './PinPaths';
import { SceneLabels } from './SceneLabels';

const SAMPLE_SIZE = { width: 48, height: 48 };
const SAMPLE_LEVEL = getLevelOfDetail({ scale: 100, pitch: 0 }, 1);
const SAMPLE_PIN = { resource: { id: 'sample', type: 'desk' }, state: 'free' };

const ENTRIES = [
  { name: 'free' },
  { name: 'booked', pin: { state: 'booked' } },
  { name: 'own', pin: { state: 'booked', isOwn: true } },
  { name: 'colleague', pin: { state: 'booked', colleague: { displayName: 'A B' } } },
  { name: 'fault', pin: { hasFault: true } },
  { name: 'outOfService', pin: { state: 'outOfService' } },
  { name: 'notBookable', pin: { state: 'neutral' } },
];

/** Draws one pin with the Map's own components, so the legend cannot differ from it. */
function PinSample({ pin }) {
  const centre = { x: SAMPLE_SIZE.width / 2, y: SAMPLE_SIZE.height / 2 };
  const radius = pin.colleague ? 12 : SAMPLE_LEVEL.pinRadius;
  const placedPin = { pin, ...centre, groundY: centre.y, radius };
  const scene = {
    level: SAMPLE_LEVEL,
    pinPaths: createPinPaths([placedPin], null),
    avatars: pin.colleague ? [placedPin] : [],
    labels: [],
  };
  return (
    <View aria-hidden style={SAMPLE_SIZE}>
      <OverscanSvg viewport={SAMPLE_SIZE} overscan={0}>
        <PinPaths scene={scene} />
      </OverscanSvg>
      <SceneLabels scene={scene} />
    </View>
  );
}

export function LegendSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('map.legend.title')} onClose={onClose}>
      <View style={styles.entries}>
        {ENTRIES.map(({ name, pin }) => (
          <ListRow
            key={name}
            leading={<PinSample pin={{ ...SAMPLE_PIN, ...pin }} />}
            title={t(`map.legend.titles.${name}`)}
            subtitle={t(`map.legend.descriptions.${name}`)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entries: { gap: 6 },
});
