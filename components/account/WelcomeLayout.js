import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/theme';
import Glow from '../ui/Glow';

/** The page behind the two screens that come before the tabs. */
export default function WelcomeLayout({ children, footer, sheet }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      <Glow />
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={Boolean(sheet)}
        style={[styles.fill, { marginTop: top, marginBottom: bottom }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </KeyboardAvoidingView>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  footer: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.sm },
});
