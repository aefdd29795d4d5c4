import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useCloseOnLeave from '../../hooks/useCloseOnLeave';
import { SheetMarkContext } from '../../hooks/useInPractice';
import { colors, radius, sizes, spacing } from '../../styles/theme';
import AppText from './AppText';
import Backdrop from './Backdrop';
import IconButton from './IconButton';
import Row from './Row';
import SlideIn from './SlideIn';

export default function Sheet({ visible, onClose, title, footer, children, Host = Modal }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const mark = useContext(SheetMarkContext);
  useCloseOnLeave(visible, onClose);
  if (!visible) return null;
  return (
    <Host
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.host, { paddingTop: insets.top + spacing.xl }]}
      >
        <Backdrop onPress={onClose} />
        <SlideIn from={320} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          {mark}
          <Row between style={styles.header}>
            <AppText variant="title" role="heading" aria-level={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} tone="muted" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </SlideIn>
      </KeyboardAvoidingView>
    </Host>
  );
}

const styles = StyleSheet.create({
  host: { alignItems: 'center', flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    backgroundColor: colors.bar,
    borderBottomWidth: 0,
    borderColor: colors.leadBorder,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: sizes.column,
    width: '100%',
  },
  header: { paddingLeft: spacing.side, paddingRight: spacing.xs, paddingTop: spacing.md },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.md, padding: spacing.side, paddingTop: spacing.sm },
});
