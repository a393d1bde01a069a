import { useTranslation } from '../../../hooks/useTranslation';
import { Card } from '../../Card';
import { ListRow } from '../../ListRow';
import { SegmentedControl } from '../../SegmentedControl';
import { Stepper } from '../../Stepper';

const BOOKING_RULES = {
  maxBookingDays: { min: 1, max: 365, step: 1, presets: [7, 14, 30, 90] },
  autoReleaseMinutes: { min: 5, max: 120, step: 5, presets: [10, 15, 30, 60] },
};

/** The number `name`, a key of `BOOKING_RULES`, with its usual values one tap away. */
export function BookingRuleCard({ name, icon, description, value, onChange }) {
  const { t } = useTranslation();
  const { presets, ...limits } = BOOKING_RULES[name];
  const title = t(`members.organisation.rules.${name}.title`);
  const presetOptions = presets.map((preset) => ({ value: preset, label: String(preset) }));

  return (
    <Card role="group" aria-label={title}>
      <ListRow icon={icon} title={title} subtitle={description} />
      <Stepper
        {...limits}
        label={t(`members.organisation.rules.${name}.unit`)}
        value={value}
        onChange={onChange}
      />
      <SegmentedControl options={presetOptions} value={value} onChange={onChange} />
    </Card>
  );
}
