import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { toastHidden } from '../../store/toast';
import { cardSurface, colorOf, colors, spacing } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import SlideIn from './SlideIn';

const SHOWN_MS = 4000;
const ICONS = { up: 'check-circle', down: 'alert-circle' };

export default function ToastHost() {
  const toast = useSelector((state) => state.toast);
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  return (
    <SlideIn
      key={toast.id}
      from={-120}
      role="status"
      testID="toast"
      style={[styles.toast, { borderColor: colorOf(toast.tone), top: insets.top + spacing.sm }]}
    >
      <Icon name={ICONS[toast.tone] ?? 'bell-ring'} tone={toast.tone} />
      <AppText variant="label" style={styles.text}>
        {toast.text}
      </AppText>
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...cardSurface,
    alignItems: 'center',
    backgroundColor: colors.raised,
    boxShadow: '0 8px 24px rgba(0,0,0,0.5)',
    flexDirection: 'row',
    gap: spacing.sm,
    left: spacing.side,
    padding: spacing.md,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.side,
  },
  text: { flex: 1 },
});
