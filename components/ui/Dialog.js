import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import useCloseOnLeave from '../../hooks/useCloseOnLeave';
import { cardSurface, colors, radius, spacing } from '../../styles/theme';
import AppText from './AppText';
import Backdrop from './Backdrop';

export default function Dialog({ visible, title, message, onClose, children }) {
  useCloseOnLeave(visible, onClose);
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.centre}>
        <Backdrop onPress={onClose} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          <AppText tone="muted" align="center">
            {message}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: {
    ...cardSurface,
    borderColor: colors.leadBorder,
    borderRadius: radius.xl,
    flexGrow: 0,
    maxWidth: 380,
    width: '100%',
  },
  content: { gap: spacing.md, padding: 20 },
});
