import { Fragment } from 'react';
import { useBuildings } from '../../hooks/useFloors';
import { useFreeCounts } from '../../hooks/useFreeCounts';
import { useTranslation } from '../../hooks/useTranslation';
import { Badge } from '../Badge';
import { OptionRow } from '../OptionSheet';
import { SectionHeader } from '../SectionHeader';
import { Sheet } from '../Sheet';
import { LevelTile } from './LevelTile';

function FloorOptions({ floorId, range, onSelect }) {
  const { t } = useTranslation();
  const buildings = useBuildings().data.filter(({ floors }) => floors.length > 0);
  const freeCounts = useFreeCounts(range).data;

  function renderFreeCount(floor) {
    if (!freeCounts) return null;
    const count = freeCounts.get(floor.id) ?? 0;
    return <Badge label={t('map.freeCount', { count })} tone={count > 0 ? 'success' : 'neutral'} />;
  }

  return buildings.map((building) => (
    <Fragment key={building.id}>
      <SectionHeader title={building.name} />
      {building.floors.map((floor) => (
        <OptionRow
          key={floor.id}
          leading={<LevelTile level={floor.level} isSelected={floor.id === floorId} />}
          title={floor.name}
          trailing={renderFreeCount(floor)}
          isSelected={floor.id === floorId}
          onPress={() => onSelect(floor.id)}
        />
      ))}
    </Fragment>
  ));
}

/** Lists every building's floors with their free counts for `range`. */
export function FloorPickerSheet({ isOpen, floorId, range, onSelect, onClose }) {
  const { t } = useTranslation();

  function selectFloor(id) {
    onClose();
    onSelect(id);
  }

  return (
    <Sheet isOpen={isOpen} title={t('map.floors.title')} onClose={onClose}>
      <FloorOptions floorId={floorId} range={range} onSelect={selectFloor} />
    </Sheet>
  );
}
