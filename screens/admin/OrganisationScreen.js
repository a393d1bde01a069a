import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Globe from 'lucide-react-native/icons/globe';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import { BookingRuleCard } from '../../components/admin/organisation/BookingRuleCard';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RowCard } from '../../components/RowCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { TextField } from '../../components/TextField';
import { useOrganisation } from '../../hooks/useAccount';
import { useUpdateOrganisation } from '../../hooks/useAdminOrganisation';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEdits } from '../../hooks/useEdits';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../stores/overlayStore';
import { MAX_NAME_LENGTH } from '../../utils/admin/validation';
import { addDays, getLocalTime } from '../../utils/time';
import { getTimezoneCity } from '../../utils/timezones';

export function OrganisationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const now = useNow();
  const { today, formatDay } = useOfficeTime();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const update = useUpdateOrganisation();
  const { changes, hasChanges: hasEdits, getValue, setValue } = useEdits(organisation);
  // The timezone screen returns its choice as a route parameter.
  const timezone = route.params?.timezone ?? organisation.timezone;
  const hasNewTimezone = timezone !== organisation.timezone;
  const hasChanges = hasEdits || hasNewTimezone;
  const markSaved = useDiscardGuard(hasChanges);
  const city = getTimezoneCity(timezone);
  const hasNameError = update.error?.details.fields?.name && changes.name === update.variables.name;

  function saveOrganisation() {
    update.mutate(hasNewTimezone ? { ...changes, timezone } : changes, {
      onSuccess() {
        markSaved();
        showToast(t('members.saved'));
        navigation.goBack();
      },
      onError: (error) => showError(error),
    });
  }

  const getRuleProps = (name) => ({
    name,
    value: getValue(name),
    onChange: (value) => setValue(name, value),
  });
  const saveButton = (
    <Button
      label={t('common.save')}
      disabled={!hasChanges || !isOnline}
      isLoading={update.isPending}
      onPress={saveOrganisation}
    />
  );

  return (
    <Screen
      title={t('members.organisation.title')}
      subtitle={organisation.name}
      footer={saveButton}
    >
      <ScrollBody>
        <TextField
          label={t('members.organisation.name')}
          error={hasNameError ? t('members.organisation.nameError') : undefined}
          value={getValue('name')}
          onChangeText={(name) => setValue('name', name)}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
        />
        <RowCard
          icon={Globe}
          title={t('members.timezone.title')}
          subtitle={t('members.organisation.localTime', {
            city,
            time: getLocalTime(now, timezone),
          })}
          onPress={() => navigation.navigate('AdminTimezone', { selectedName: timezone })}
        />
        {hasNewTimezone && <Notice message={t('members.organisation.timezoneNotice', { city })} />}
        <SectionHeader title={t('members.organisation.bookingRules')} />
        <BookingRuleCard
          {...getRuleProps('maxBookingDays')}
          icon={CalendarRange}
          description={t('members.organisation.lastDay', {
            day: formatDay(addDays(today, getValue('maxBookingDays'))),
          })}
        />
        <BookingRuleCard
          {...getRuleProps('autoReleaseMinutes')}
          icon={TimerReset}
          description={t('members.organisation.releaseHint')}
        />
      </ScrollBody>
    </Screen>
  );
}
