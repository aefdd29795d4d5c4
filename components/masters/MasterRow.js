import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { cardSurface, colors, tint, toneOf } from '../../styles/theme';
import Sparkline from '../charts/Sparkline';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import figureOf from './figureOf';
import RiskBadge from './RiskBadge';

function MasterRow({ master, sort, mine, following, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const narrow = useWindowDimensions().width < 360;
  const { value, tone, caption } = figureOf(master, sort, { t, format });
  const label = [
    t('masters.rankLabel', { rank: master.rank }),
    master.displayName,
    master.simulated && t('common.simulated'),
    `${t(`masters.sort.${sort}`)} ${value}`,
    caption,
    t('masters.risk', { score: master.riskScore }),
    following && t('masters.following'),
  ];

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => onOpen(master.id)}
      style={[styles.row, mine && styles.mine]}
    >
      <AppText variant="strong" tone="muted" align="center" numeric style={styles.rank}>
        {master.rank}
      </AppText>
      <View style={styles.who}>
        <Row gap={4}>
          <AppText variant="strong" numberOfLines={1} style={styles.name}>
            {mine ? `${master.displayName} · ${t('common.you')}` : master.displayName}
          </AppText>
          {following && <Icon name="account-check" size={18} tone="teal" />}
        </Row>
        <Row gap={4} wrap>
          <RiskBadge score={master.riskScore} />
          {master.simulated && <Badge label={t('common.simulated')} tone="accent" />}
        </Row>
      </View>
      <Sparkline
        values={master.sparkline}
        width={narrow ? 32 : 48}
        height={30}
        tone={toneOf(master.returnPct)}
      />
      <View style={styles.figure}>
        <AppText variant="strong" tone={tone} numeric>
          {value}
        </AppText>
        <AppText variant="tiny" tone="dim" align="right">
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}

export default memo(MasterRow);

const styles = StyleSheet.create({
  row: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingLeft: 8,
    paddingRight: 12,
  },
  mine: { backgroundColor: tint(colors.violet), borderColor: colors.leadBorder },
  rank: { minWidth: 26 },
  who: { flex: 1, gap: 4 },
  name: { flexShrink: 1 },
  figure: { alignItems: 'flex-end', minWidth: 68, maxWidth: 110 },
});
