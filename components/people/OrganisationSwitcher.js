import Building from 'lucide-react-native/icons/building-2';
import { useState } from 'react';
import { useAccount, useMembership } from '../../hooks/useAccount';
import { useSwitchOrganisation } from '../../hooks/useSwitchOrganisation';
import { useTranslation } from '../../hooks/useTranslation';
import { OptionSheet } from '../OptionSheet';
import { RowCard } from '../RowCard';

/** Renders nothing for an account with one membership. */
export function OrganisationSwitcher() {
  const { t } = useTranslation();
  const { memberships } = useAccount();
  const { orgId, organisation } = useMembership();
  const switchOrganisation = useSwitchOrganisation();
  const [isOpen, setIsOpen] = useState(false);
  if (memberships.length < 2) return null;

  const options = memberships.map((membership) => ({
    value: membership.orgId,
    label: membership.organisation.name,
    description: t(`people.roles.${membership.role}`),
    icon: Building,
  }));

  return (
    <>
      <RowCard
        icon={Building}
        title={t('people.more.switchOrganisation')}
        subtitle={organisation.name}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('people.more.switchOrganisation')}
        options={options}
        value={orgId}
        onChange={(newOrgId) => newOrgId !== orgId && switchOrganisation(newOrgId)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
