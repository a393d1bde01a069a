import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Avatar } from '../components/Avatar';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { getProfileFieldProps } from '../components/people/profileFields';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { TextField } from '../components/TextField';
import { useMembership } from '../hooks/useAccount';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useErrorToast } from '../hooks/useErrorToast';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTranslation } from '../hooks/useTranslation';
import { useUpdateMembership } from '../hooks/useUpdateMembership';
import { showToast } from '../stores/overlayStore';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const update = useUpdateMembership();
  // Only edited fields are sent, so a concurrent change by an admin to another field survives.
  const [edits, setEdits] = useState({});
  const getStoredText = (name) => membership[name] ?? '';
  const getText = (name) => edits[name] ?? getStoredText(name);
  const hasChanges = Object.keys(edits).some((name) => edits[name] !== getStoredText(name));
  const markSaved = useDiscardGuard(hasChanges);

  function getFieldProps(name) {
    const isAsSubmitted = edits[name] === update.variables?.[name];
    return {
      ...getProfileFieldProps(name, isAsSubmitted ? update.error : null, t),
      value: getText(name),
      onChangeText: (text) => setEdits((current) => ({ ...current, [name]: text })),
    };
  }

  function saveProfile() {
    update.mutate(edits, {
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
      <ScrollBody>
        <View style={styles.identity}>
          <Avatar name={getText('displayName').trim() || membership.email} size={84} />
          <AppText color={colors.textSecondary} align="center" style={styles.email}>
            {membership.email}
          </AppText>
          <Badge label={t(`people.roles.${membership.role}`)} />
        </View>
        <TextField {...getFieldProps('displayName')} />
        <TextField {...getFieldProps('team')} />
        <TextField {...getFieldProps('phone')} hint={t('people.profile.phoneHint')} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.control, paddingVertical: spacing.control },
  email: { alignSelf: 'stretch' },
});
