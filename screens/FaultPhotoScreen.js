import { ZoomableImage } from '../components/faults/ZoomableImage';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { useImageFile } from '../hooks/useImageFile';
import { useTranslation } from '../hooks/useTranslation';

export function FaultPhotoScreen({ route }) {
  const { t } = useTranslation();
  const query = useImageFile(route.params.photoUrl);
  return (
    <Screen title={t('faults.photo.title')} subtitle={t('faults.photo.zoomHint')}>
      <QueryState query={query}>
        {(uri) => <ZoomableImage uri={uri} label={t('faults.photo.attached')} />}
      </QueryState>
    </Screen>
  );
}
