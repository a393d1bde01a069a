import { useNavigation } from '@react-navigation/native';
import { isUnresolved } from '../../utils/faults';
import { Card } from '../Card';
import { Touchable } from '../Touchable';
import { STATUS_TONES } from './faultAppearance';
import { ReportSummary } from './ReportSummary';
import { StatusButtons } from './StatusButtons';
import { StatusNote } from './StatusNote';

/** A fault in the staff's list. An unresolved one has the buttons that change its status. */
export function FaultCard({ fault, onSelectStatus }) {
  const navigation = useNavigation();
  const tone = isUnresolved(fault) ? 'warning' : STATUS_TONES[fault.status];
  return (
    <Card testID="fault-card">
      <Touchable onPress={() => navigation.navigate('FaultDetail', { faultId: fault.id })}>
        <ReportSummary report={fault} tone={tone} hasChevron />
      </Touchable>
      {isUnresolved(fault) ? (
        <StatusButtons fault={fault} onSelect={onSelectStatus} />
      ) : (
        <StatusNote fault={fault} />
      )}
    </Card>
  );
}
