import { useBuildings } from '../../hooks/useFloors';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip, ChipRow } from '../Chip';

/** Chooses one floor, or all with `undefined`. An office with one floor needs no filter. */
export function FloorFilter({ floorId, onChange }) {
  const { t } = useTranslation();
  const buildings = useBuildings().data ?? [];
  const floorOptions = buildings.flatMap((building) =>
    building.floors.map(({ id, name }) => ({
      id,
      label: buildings.length > 1 ? `${name} · ${building.name}` : name,
    })),
  );
  if (floorOptions.length < 2 && !floorId) return null;

  return (
    <ChipRow isScrollable>
      {[{ label: t('faults.list.allFloors') }, ...floorOptions].map(({ id, label }) => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={label}
          isSelected={id === floorId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
