import { useState } from 'react';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { CATEGORY_ICONS, STATUS_TONES } from '../components/faults/faultAppearance';
import { FaultHistory } from '../components/faults/FaultHistory';
import { FaultPhoto } from '../components/faults/FaultPhoto';
import { FaultResourceCard } from '../components/faults/FaultResourceCard';
import { StatusButtons } from '../components/faults/StatusButtons';
import { StatusChangeSheet } from '../components/faults/StatusChangeSheet';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { SectionHeader } from '../components/SectionHeader';
import { useMembership } from '../hooks/useAccount';
import { useFault } from '../hooks/useFaults';
import { useTranslation } from '../hooks/useTranslation';
import { FACILITY_ROLES } from '../utils/roles';

function FaultDetails({ fault, isStaff }) {
  const { t } = useTranslation();
  const tone = STATUS_TONES[fault.status];
  return (
    <>
      <Card>
        <ListRow
          leading={<IconTile icon={CATEGORY_ICONS[fault.category]} tone={tone} />}
          title={t(`faults.category.${fault.category}.label`)}
          trailing={<Badge label={t(`faults.status.${fault.status}`)} tone={tone} />}
        />
        {fault.description !== '' && <AppText selectable>{fault.description}</AppText>}
        {fault.photoUrl && <FaultPhoto photoUrl={fault.photoUrl} />}
      </Card>
      <FaultResourceCard resource={fault.resource} isStaff={isStaff} />
      <SectionHeader title={t('faults.detail.history')} />
      <FaultHistory fault={fault} />
    </>
  );
}

export function FaultDetailScreen({ route }) {
  const { t } = useTranslation();
  const isStaff = FACILITY_ROLES.includes(useMembership().role);
  const [change, setChange] = useState(null);
  const query = useFault(route.params.faultId);
  const fault = query.data;

  const footer = isStaff && fault && !fault.resource.isDeleted && (
    <>
      <SectionHeader title={t('faults.detail.moveTo')} />
      <StatusButtons fault={fault} onSelect={setChange} />
    </>
  );

  return (
    <Screen
      title={fault?.resource.name ?? t('faults.detail.title')}
      subtitle={fault && t('faults.detail.title')}
      footer={footer}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryState query={query}>
          {() => <FaultDetails fault={fault} isStaff={isStaff} />}
        </QueryState>
      </ScrollBody>
      {change && <StatusChangeSheet {...change} onClose={() => setChange(null)} />}
    </Screen>
  );
}
