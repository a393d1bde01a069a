import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/useTranslation';
import { colors } from '../../../styles/colors';
import { spacing } from '../../../styles/spacing';
import { AppText } from '../../AppText';
import { Notice } from '../../Notice';
import { OptionTiles } from '../../OptionTiles';
import { SectionHeader } from '../../SectionHeader';

const ROLE_ICONS = { employee: User, housekeeper: Wrench, admin: ShieldCheck };

/** The three roles, with what the chosen one may do, or else `error`. */
export function RolePicker({ value, error, onChange }) {
  const { t } = useTranslation();
  const options = Object.entries(ROLE_ICONS).map(([role, icon]) => ({
    value: role,
    label: t(`people.roles.${role}`),
    icon,
  }));

  return (
    <View style={styles.picker}>
      <SectionHeader title={t('members.role.title')} />
      <OptionTiles options={options} value={value} onChange={onChange} />
      {error ? (
        <Notice tone="danger" message={error} />
      ) : (
        <AppText variant="caption" color={colors.textSecondary}>
          {t(`members.role.descriptions.${value}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.control },
});
