import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { floorToStep, getLocalDate, HOUR } from '../../utils/time';
import {
  getPresetRange,
  moveRangeEnd,
  moveRangeStart,
  moveRangeToDate,
  RANGE_PRESETS,
} from '../../utils/timeRanges';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { DayStrip } from '../DayStrip';
import { Sheet } from '../Sheet';
import { TimeChip } from '../TimeChip';

function PresetChips({ range, date, onChange }) {
  const { t } = useTranslation();
  const { timezone } = useOfficeTime();
  const now = useNow();
  const presets = RANGE_PRESETS.map((preset) => ({
    name: preset.name,
    presetRange: getPresetRange(preset, date, timezone, now),
  })).filter(({ presetRange }) => presetRange);
  const selectedPreset = presets.find(
    ({ presetRange }) => presetRange.start === range?.start && presetRange.end === range.end,
  );

  return (
    <ChipRow>
      <Chip
        role="radio"
        label={t('map.time.now')}
        isSelected={!range}
        onPress={() => onChange(null)}
      />
      {presets.map(({ name, presetRange }) => (
        <Chip
          key={name}
          role="radio"
          label={t(`map.time.presets.${name}`)}
          isSelected={name === selectedPreset?.name}
          onPress={() => onChange(presetRange)}
        />
      ))}
    </ChipRow>
  );
}

function RangeFields({ range, onChange }) {
  const { t } = useTranslation();
  const { timezone, formatTime, formatTimezoneNote } = useOfficeTime();
  const now = useNow();
  const shownRange = range ?? { start: floorToStep(now), end: floorToStep(now) + HOUR };
  const date = getLocalDate(shownRange.start, timezone);
  const timezoneNote = formatTimezoneNote(shownRange.start);

  return (
    <>
      <DayStrip
        value={date}
        onChange={(newDate) => onChange(moveRangeToDate(range, newDate, timezone, now))}
      />
      <PresetChips range={range} date={date} onChange={onChange} />
      <ChipRow>
        <TimeChip
          title={t('map.time.start')}
          label={t('map.time.from', { time: formatTime(shownRange.start) })}
          value={shownRange.start}
          onChange={(start) => onChange(moveRangeStart(shownRange, start, now))}
        />
        <TimeChip
          title={t('map.time.end')}
          label={
            range ? t('map.time.until', { time: formatTime(range.end) }) : t('map.time.untilOpen')
          }
          value={shownRange.end}
          onChange={(end) => onChange(moveRangeEnd(shownRange, end, timezone, now))}
        />
      </ChipRow>
      <AppText variant="caption" color={colors.textSecondary}>
        {timezoneNote ? t('map.time.hintWithZone', { timezoneNote }) : t('map.time.hint')}
      </AppText>
    </>
  );
}

/** Chooses the viewed date and range; null is "now". The pins follow each change at once. */
export function TimeRangeSheet({ isOpen, range, freeCount, onChange, onClose }) {
  const { t } = useTranslation();
  const label = freeCount ? t('map.time.showFree', { count: freeCount }) : t('common.done');
  return (
    <Sheet isOpen={isOpen} title={t('map.time.title')} onClose={onClose}>
      <RangeFields range={range} onChange={onChange} />
      <Button testID="time-range-done" label={label} onPress={onClose} />
    </Sheet>
  );
}
