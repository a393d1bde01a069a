import Headphones from 'lucide-react-native/icons/headphones';
import Phone from 'lucide-react-native/icons/phone';
import Presentation from 'lucide-react-native/icons/presentation';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { formatEquipmentType } from '../../utils/resourceLabels';
import { HOUR, STEP } from '../../utils/time';
import { MAX_DURATION } from '../../utils/timeRanges';
import { Chip, ChipRow } from '../Chip';
import { DayStrip } from '../DayStrip';
import { OptionTiles } from '../OptionTiles';
import { getEquipmentIcon } from '../resourceIcons';
import { TimeChip } from '../TimeChip';
import { NumberChip } from './NumberChip';
import { TimezoneNote } from './TimezoneNote';

const MOOD_ICONS = { focus: Headphones, collaborate: Presentation, call: Phone };
const DURATION_PRESETS = [0.25, 0.5, 0.75, 1, 1.5, 2, 3, 4, 8].map((hours) => hours * HOUR);
const DURATION_LIMITS = { min: STEP, max: MAX_DURATION, step: STEP };
const CAPACITY_PRESETS = [1, 2, 4, 6, 8, 12];
const CAPACITY_LIMITS = { min: 1, max: 500, step: 1 };

/** A second tap on the selected mood clears it. */
function MoodTiles({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.entries(MOOD_ICONS).map(([mood, icon]) => ({
    value: mood,
    label: t(`bookings.mood.${mood}`),
    icon,
  }));
  const toggleMood = (mood) => onChange(mood === value ? undefined : mood);
  return <OptionTiles options={options} value={value} onChange={toggleMood} />;
}

function EquipmentTypeChips({ equipmentTypes, value, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipRow isScrollable style={styles.chips}>
      <Chip
        role="radio"
        label={t('bookings.search.allEquipment')}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {equipmentTypes.map((equipmentType) => (
        <Chip
          key={equipmentType}
          role="radio"
          icon={getEquipmentIcon(equipmentType)}
          label={formatEquipmentType(equipmentType, t)}
          isSelected={equipmentType === value}
          onPress={() => onChange(equipmentType)}
        />
      ))}
    </ChipRow>
  );
}

/** The inputs of a `useSearchCriteria` that apply to its resource type. */
export function SearchForm({ criteria, equipmentTypes = [] }) {
  const { t } = useTranslation();
  const { formatDuration } = useOfficeTime();
  const { type, range, updateInputs } = criteria;
  const formatMinCapacity = (count) => t('bookings.search.minCapacity', { count });

  return (
    <>
      <DayStrip value={criteria.date} onChange={(date) => updateInputs({ date })} />
      <ChipRow style={styles.chips}>
        <TimeChip
          title={t('bookings.startTime')}
          value={range.start}
          onChange={criteria.selectStart}
        />
        <NumberChip
          title={t('bookings.search.duration')}
          question={t('bookings.search.durationQuestion')}
          icon={Timer}
          value={range.end - range.start}
          presets={DURATION_PRESETS}
          limits={DURATION_LIMITS}
          formatValue={formatDuration}
          onChange={criteria.selectDuration}
        />
        {type === 'room' && (
          <NumberChip
            title={t('bookings.search.people')}
            question={t('bookings.search.peopleQuestion')}
            icon={Users}
            value={criteria.minCapacity}
            presets={CAPACITY_PRESETS}
            limits={CAPACITY_LIMITS}
            formatValue={formatMinCapacity}
            onChange={(minCapacity) => updateInputs({ minCapacity })}
          />
        )}
      </ChipRow>
      <TimezoneNote instant={range.start} />
      {type === 'equipment' ? (
        <EquipmentTypeChips
          equipmentTypes={equipmentTypes}
          value={criteria.equipmentType}
          onChange={(equipmentType) => updateInputs({ equipmentType })}
        />
      ) : (
        <MoodTiles value={criteria.mood} onChange={(mood) => updateInputs({ mood })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -4 },
});
