import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useMembership } from '../hooks/useAccount';
import { useUnreadCount } from '../hooks/useNotifications';
import { useTranslation } from '../hooks/useTranslation';
import { applyAlpha, colors, shadows } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';
import { surfaces } from '../styles/surfaces';
import { getInitials } from '../utils/initials';
import { getPersonName } from '../utils/personName';

const MAX_BADGE_COUNT = 9;
// iOS has no trait for `tablist`; VoiceOver reads the children of a `tabbar` as tabs.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

function MemberInitials({ color }) {
  const membership = useMembership();
  const unreadCount = useUnreadCount();
  return (
    <>
      <AppText variant="label" color={color} allowFontScaling={false}>
        {getInitials(getPersonName(membership))}
      </AppText>
      {unreadCount > 0 && (
        <View testID="unread-badge" style={styles.badge}>
          <AppText variant="micro" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </>
  );
}

function Tab({ label, valueText, icon: Icon = MemberInitials, isSelected, onPress }) {
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-valuetext={valueText}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[surfaces.control, styles.circle, isSelected && styles.selectedCircle]}>
        <Icon size={20} color={isSelected ? colors.textAccent : colors.text} />
      </View>
      <AppText
        variant="micro"
        color={isSelected ? colors.text : colors.textSecondary}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const unreadText = count > 0 ? t('notifications.unreadCount', { count }) : undefined;
  return (
    <View
      accessibilityRole={BAR_ROLE}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.control) }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={t(`common.tabs.${route.name}`)}
          icon={descriptors[route.key].options.tabBarIcon}
          valueText={route.name === 'More' ? unreadText : undefined}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.control,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: applyAlpha(colors.accent, 0.4),
    backgroundColor: colors.background,
    boxShadow: `0 -2px 12px ${applyAlpha(colors.accent, 0.16)}`,
  },
  tab: { flexGrow: 1, minWidth: '18%', alignItems: 'center', gap: 3 },
  circle: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedCircle: {
    backgroundColor: colors.selected,
    borderColor: applyAlpha(colors.accent, 0.7),
    boxShadow: shadows.halo,
  },
  badge: {
    position: 'absolute',
    top: -5,
    right: -7,
    minWidth: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
});
