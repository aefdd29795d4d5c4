import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { sideTone } from '../orders/orderText';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Row from '../ui/Row';

/** Who did what, and when: the top of an alert or of a Master's unfilled order. */
export default function FeedHeading({ entry, now, badge, withMaster = true }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { masterName, simulated, side, symbol, createdAt } = entry;
  const by = [withMaster && masterName, withMaster && simulated && t('common.simulated')];

  return (
    <Row gap={10} align="flex-start">
      {withMaster && <Avatar name={masterName} simulated={simulated} size={40} />}
      <View style={styles.words}>
        <Row gap={6} wrap>
          <AppText variant="heading" tone={sideTone(side)}>
            {t(`common.${side}`)}
          </AppText>
          <AppText variant="heading" style={styles.symbol}>
            {symbol}
          </AppText>
          <Badge {...badge} />
        </Row>
        <AppText variant="caption" tone="muted">
          {[...by, format.ago(createdAt, now)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, symbol: { flexGrow: 1 } });
