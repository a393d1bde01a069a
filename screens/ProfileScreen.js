import { useEffect, useRef } from 'react';
import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { getProfileFieldProps } from '../components/people/profileFields';
import { RowCard } from '../components/RowCard';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { TextField } from '../components/TextField';
import { useMembership } from '../hooks/useAccount';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useEdits } from '../hooks/useEdits';
import { useErrorToast } from '../hooks/useErrorToast';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTranslation } from '../hooks/useTranslation';
import { useUpdateMembership } from '../hooks/useUpdateMembership';
import { showToast } from '../stores/overlayStore';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const update = useUpdateMembership();
  const { changes, hasChanges, getValue, setValue } = useEdits(membership);
  const markSaved = useDiscardGuard(hasChanges);

  // The last field's message can lie behind the Save button or the keyboard.
  const scrollRef = useRef(null);
  useEffect(() => {
    if (update.error?.details.fields?.phone) scrollRef.current.scrollToEnd();
  }, [update.error]);

  function getFieldProps(name) {
    const isAsSubmitted = changes[name] === update.variables?.[name];
    return {
      ...getProfileFieldProps(name, isAsSubmitted ? update.error : null, t),
      value: getValue(name),
      onChangeText: (text) => setValue(name, text),
    };
  }

  function saveProfile() {
    update.mutate(changes, {
      onSuccess() {
        markSaved();
        showToast(t('people.profile.saved'));
        navigation.goBack();
      },
      onError(error) {
        if (!error.details.fields) showError(error);
      },
    });
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      disabled={!hasChanges || !isOnline}
      isLoading={update.isPending}
      onPress={saveProfile}
    />
  );

  return (
    <Screen
      title={t('people.profile.title')}
      subtitle={membership.organisation.name}
      footer={saveButton}
    >
      <ScrollBody ref={scrollRef}>
        <RowCard
          leading={<Avatar name={getValue('displayName').trim() || membership.email} size={60} />}
          title={t(`people.roles.${membership.role}`)}
          subtitle={membership.email}
        />
        <TextField {...getFieldProps('displayName')} />
        <TextField {...getFieldProps('team')} />
        <TextField {...getFieldProps('phone')} hint={t('people.profile.phoneHint')} />
      </ScrollBody>
    </Screen>
  );
}
