import { StyleSheet, View } from 'react-native';
import { avatarColors } from '../styles/colors';
import { radii } from '../styles/spacing';
import { getInitials, pickAvatarColor } from '../utils/initials';
import { AppText } from './AppText';

export function Avatar({ name, size = 46 }) {
  const backgroundColor = pickAvatarColor(name, avatarColors);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="subheading"
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
