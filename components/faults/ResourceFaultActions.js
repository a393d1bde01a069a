import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useAccount';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/spacing';
import { FACILITY_ROLES } from '../../utils/roles';
import { Button } from '../Button';
import { ServiceStatusButton } from './ServiceStatusButton';

export function ResourceFaultActions({ resource }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isStaff = FACILITY_ROLES.includes(useMembership().role);

  return (
    <View style={styles.row}>
      <Button
        variant="text"
        isCompact
        icon={Flag}
        label={t('faults.report.title')}
        onPress={() => navigation.navigate('ReportFault', { resourceId: resource.id })}
      />
      {isStaff && <ServiceStatusButton resource={resource} variant="text" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.card,
  },
});
