import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

/** Returns the props that scroll views and lists share. `onRefresh` returns a promise. */
export function useScrollProps(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.textAccent}
        colors={[colors.textAccent]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}

/** A screen's scrolling content, with the screen margin and the gap between cards. */
export function ScrollBody({ onRefresh, ...props }) {
  return <ScrollView {...useScrollProps(onRefresh)} {...props} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.card,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.inset,
    paddingBottom: spacing.screen,
  },
});
