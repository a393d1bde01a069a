import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useId, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../context/ServicesContext';
import { SheetContext } from '../context/SheetContext';
import { useBackButton, useModalLayer } from '../hooks/useOverlay';
import { useTranslation } from '../hooks/useTranslation';
import { colors, shadows } from '../styles/colors';
import { radii, spacing } from '../styles/spacing';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { Touchable } from './Touchable';

const HANDLE_HEIGHT = 24;
const ANIMATION = { duration: 250 };

/** It is hidden from screen readers, because TalkBack would read the library's English label. */
function Backdrop(props) {
  return (
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.65}
      />
    </View>
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

/** The grip. It is a button too, so that closing needs no gesture. */
function Handle({ buttonRef }) {
  const { close } = useBottomSheet();
  const { t } = useTranslation();
  return (
    <View style={styles.handle}>
      <Touchable
        ref={buttonRef}
        aria-label={t('common.close')}
        onPress={() => close()}
        style={styles.handleButton}
      >
        <View style={styles.grip} />
      </Touchable>
    </View>
  );
}

function OpenSheet({
  title,
  hasBackdrop,
  heightRatio,
  isFixedHeight,
  isContentDraggable = true,
  onOpened,
  onClose,
  onHeightChange,
  children,
}) {
  const { screenReader } = useServices();
  const insets = useSafeAreaInsets();
  const maxHeight = Math.floor((useWindowDimensions().height - insets.top) * heightRatio);
  const sheetRef = useRef(null);
  const scrollRef = useRef(null);
  const handleRef = useRef(null);
  const renderHandle = useCallback(() => <Handle buttonRef={handleRef} />, []);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = Math.max(footerHeight, insets.bottom) + spacing.inset;

  const footerName = useId();
  const context = useMemo(
    () => ({
      footerName,
      scrollToTop: () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
    }),
    [footerName],
  );

  const closeSheet = () => sheetRef.current.close();
  useBackButton(true, closeSheet);
  useModalLayer('sheets', hasBackdrop);

  const height = isFixedHeight ? maxHeight : Math.min(contentHeight + HANDLE_HEIGHT, maxHeight);
  useEffect(() => {
    onHeightChange?.(height);
    return () => onHeightChange?.(0);
  }, [height, onHeightChange]);

  function handleIndexChange(index) {
    if (index !== 0) return;
    if (onOpened) onOpened();
    else screenReader.moveFocus(handleRef.current);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableContentPanningGesture={isContentDraggable}
      enableDynamicSizing={!isFixedHeight}
      snapPoints={isFixedHeight ? [maxHeight] : undefined}
      maxDynamicContentSize={maxHeight}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      backdropComponent={hasBackdrop ? Backdrop : undefined}
      backgroundComponent={Background}
      handleComponent={renderHandle}
      onChange={handleIndexChange}
      onClose={onClose}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(width, newHeight) => setContentHeight(newHeight)}
      >
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          style={[styles.content, { paddingBottom }]}
        >
          {title && (
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          )}
          <SheetContext value={context}>{children}</SheetContext>
        </View>
      </BottomSheetScrollView>
      {/* The footer overlaps the content's padding, because only the content sizes the sheet. */}
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={{ marginTop: -footerHeight }}
      >
        <PortalHost name={footerName} />
      </View>
    </BottomSheet>
  );
}

/**
 * A bottom sheet above the tabs that fits its scrolling content, up to `heightRatio` of the screen.
 * It hides while its screen is not focused. `children` mount on opening; keep the state of a text
 * input in a component among them, because they render one frame after the caller. Focus an
 * input in `onOpened`, when the sheet has stopped moving; without it, the screen reader's focus
 * moves to the grip.
 */
export function Sheet({ isOpen, hasBackdrop = true, heightRatio = 0.9, ...props }) {
  const isFocused = useIsFocused();
  if (!isOpen || !isFocused) return null;
  return (
    <Overlay layer="sheets">
      <OpenSheet hasBackdrop={hasBackdrop} heightRatio={heightRatio} {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    boxShadow: shadows.raised,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  handleButton: { width: 96, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 10 },
  grip: { width: 40, height: 5, borderRadius: radii.full, backgroundColor: colors.outOfService },
  content: { gap: spacing.card, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
