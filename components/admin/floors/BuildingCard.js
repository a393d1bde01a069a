import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { formatFloorSize } from '../../../utils/admin/floorSize';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { IconButton } from '../../IconButton';
import { IconTile } from '../../IconTile';
import { ListRow } from '../../ListRow';
import { LevelTile } from '../../map/LevelTile';

function FloorRow({ floor }) {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  return (
    <View style={styles.floor}>
      <ListRow
        aria-label={t('admin.editor.title', { name: floor.name })}
        leading={
          <View style={styles.level}>
            <LevelTile level={floor.level} />
          </View>
        }
        title={floor.name}
        subtitle={formatFloorSize(floor, language)}
        onPress={() => navigation.navigate('AdminFloorEditor', { floorId: floor.id })}
        style={styles.floorLink}
      />
      <IconButton
        icon={Settings}
        label={t('admin.home.floorSettings', { name: floor.name })}
        onPress={() => navigation.navigate('AdminFloorSettings', { floorId: floor.id })}
      />
    </View>
  );
}

/** A building with a row for each of its floors. */
export function BuildingCard({ building, onEdit }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, name, floors } = building;

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Building} />}
        title={name}
        subtitle={t('admin.home.floorCount', { count: floors.length })}
        trailing={
          <IconButton
            icon={Pencil}
            label={t('admin.editor.title', { name })}
            disabled={!isOnline}
            onPress={onEdit}
          />
        }
      />
      {floors.map((floor) => (
        <FloorRow key={floor.id} floor={floor} />
      ))}
      <Button
        label={t('admin.floor.add')}
        aria-label={t('admin.home.addFloorTo', { name })}
        icon={Plus}
        variant="secondary"
        isCompact
        disabled={!isOnline}
        onPress={() => navigation.navigate('AdminFloorForm', { buildingId: id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  floor: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.control,
    paddingTop: spacing.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  floorLink: { flex: 1 },
  level: { paddingHorizontal: spacing.xs },
});
