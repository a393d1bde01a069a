import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTranslation } from '../../../hooks/useTranslation';
import { Button } from '../../Button';
import { Screen } from '../../Screen';
import { useScrollProps } from '../../ScrollBody';
import { InvitationResultRow } from './InvitationResultRow';

// What needs the admin's attention comes first.
const STATUS_ORDER = [
  'invalid',
  'recipientRefused',
  'emailNotSent',
  'invited',
  'alreadyMember',
  'duplicate',
];

/** The outcome for each pasted entry. `onCorrect` gets the invalid entries as text. */
export function InvitationResults({ results, onCorrect }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [resentIds, setResentIds] = useState([]);
  const selectResults = (status) => results.filter((result) => result.status === status);
  const invalidEntries = selectResults('invalid').map((result) => result.input);
  const rows = STATUS_ORDER.flatMap(selectResults).map((result) =>
    resentIds.includes(result.membershipId) ? { ...result, status: 'invited' } : result,
  );
  const count = results.filter((result) => result.membershipId).length;
  const summary =
    count > 0 ? t('members.results.added', { count }) : t('members.results.noneAdded');
  useAnnouncement(summary);

  const hasInvalidEntries = invalidEntries.length > 0;
  const footer = (
    <>
      {hasInvalidEntries && (
        <Button
          label={t('members.results.correct', { count: invalidEntries.length })}
          onPress={() => onCorrect(invalidEntries.join('\n'))}
        />
      )}
      <Button
        label={t('common.done')}
        variant={hasInvalidEntries ? 'text' : 'primary'}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen title={t('members.results.title')} subtitle={summary} footer={footer}>
      <FlatList
        {...useScrollProps()}
        data={rows}
        renderItem={({ item }) => (
          <InvitationResultRow
            result={item}
            onResent={() => setResentIds((ids) => [...ids, item.membershipId])}
          />
        )}
      />
    </Screen>
  );
}
