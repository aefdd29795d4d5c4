import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useDeferredWhileCovered from '../../hooks/useDeferredWhileCovered';
import { colors, spacing } from '../../styles/theme';
import BackHeader from '../header/BackHeader';
import BrandHeader from '../header/BrandHeader';
import { ScrollerContext } from '../practice/Spot';
import Glow from './Glow';
import OfflineBanner from './OfflineBanner';
import Refresher from './Refresher';

/** With a title it is a pushed screen; without one it is a tab, whose bar covers the home bar. */
export default function Screen({
  title,
  right,
  footer,
  onRefresh,
  scroll = true,
  scrollRef,
  glow,
  children,
}) {
  const insets = useSafeAreaInsets();
  const content = useDeferredWhileCovered(children);
  const ownRef = useRef(null);
  const scroller = scrollRef ?? ownRef;
  const pushed = title !== undefined;
  return (
    <View style={[styles.screen, pushed && { paddingBottom: insets.bottom }]}>
      {glow && <Glow />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {pushed ? <BackHeader title={title} right={right} /> : <BrandHeader />}
        <OfflineBanner />
        {scroll ? (
          <ScrollView
            ref={scroller}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh ? <Refresher onRefresh={onRefresh} /> : undefined}
          >
            <ScrollerContext value={scroller}>{content}</ScrollerContext>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{content}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.ground, flex: 1 },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.side,
    paddingTop: spacing.sm,
  },
  footer: {
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.side,
    paddingVertical: spacing.md,
  },
});
