import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../stores/overlayStore';
import { spacing } from '../../styles/spacing';
import { listContactLinks } from '../../utils/contactLinks';
import { getPersonName } from '../../utils/personName';
import { IconButton } from '../IconButton';

const ICONS = { call: Phone, message: MessageCircle, email: Mail };

/** Call, Message and E-mail, each only if `person` has a value for it. */
export function ContactButtons({ person }) {
  const { t } = useTranslation();
  const { device, haptics } = useServices();

  async function openLink({ kind, value, url }) {
    try {
      await device.openUrl(url);
    } catch {
      haptics.signalError();
      showToast(t(`people.contactFailed.${kind}`, { value }), { tone: 'danger' });
    }
  }

  return (
    <View style={styles.buttons}>
      {listContactLinks(person).map((link) => (
        <IconButton
          key={link.kind}
          icon={ICONS[link.kind]}
          label={t(`people.contact.${link.kind}`, { name: getPersonName(person) })}
          onPress={() => openLink(link)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.control },
});
