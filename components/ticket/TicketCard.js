import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import Card from '../ui/Card';

/** A card set tight, so that a whole conditional order fits one screenful. */
export default function TicketCard(props) {
  return <Card style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
