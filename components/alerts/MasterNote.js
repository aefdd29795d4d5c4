import { StyleSheet } from 'react-native';
import { colors } from '../../styles/theme';
import ReportButton from '../masters/ReportButton';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

/** Why the Master placed the order, in their own words. */
export default function MasterNote({ entry: { masterNote, masterId, masterOrderId, simulated } }) {
  if (!masterNote) return null;
  return (
    <Row>
      <AppText testID="master-note" style={styles.quote}>
        “{masterNote}”
      </AppText>
      {!simulated && <ReportButton masterId={masterId} orderId={masterOrderId} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  quote: { borderColor: colors.violet, borderLeftWidth: 3, flex: 1, paddingLeft: 10 },
});
