import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { cardSurface, colors, tint, toneOf } from '../../styles/theme';
import Sparkline from '../charts/Sparkline';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import figureOf from './figureOf';
import MasterBadges from './MasterBadges';
import { skillText, skillTone, sortText, warningsOf } from './masterText';

function MasterRow({ master, sort, period, mine, following, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, tone, caption } = figureOf(master, { sort, period }, { t, format });
  const label = [
    t('masters.rankLabel', { rank: master.rank }),
    master.displayName,
    master.simulated && t('common.simulated'),
    `${sortText({ sort, period }, t)} ${value}`,
    caption,
    skillText(master, t),
    t('masters.risk', { score: master.riskScore }),
    ...warningsOf(master, t).map((warning) => warning.label),
    following && t('masters.following'),
  ];

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => onOpen(master.id)}
      style={[styles.row, mine && styles.mine]}
    >
      <View style={styles.place}>
        <Avatar name={master.displayName} simulated={master.simulated} size={36} />
        <AppText variant="label" tone="muted" numeric>
          {master.rank}
        </AppText>
      </View>
      <View style={styles.who}>
        <Row gap={4}>
          <AppText variant="strong" numberOfLines={1} style={styles.name}>
            {mine ? `${master.displayName} · ${t('common.you')}` : master.displayName}
          </AppText>
          {following && <Icon name="account-check" size={18} tone="teal" />}
        </Row>
        <AppText variant="tiny" tone={skillTone(master)}>
          {skillText(master, t)}
        </AppText>
        <MasterBadges master={master} />
      </View>
      <View style={styles.figure}>
        <AppText variant="strong" tone={tone} numeric>
          {value}
        </AppText>
        <AppText variant="tiny" tone="dim" align="right" style={styles.caption}>
          {caption}
        </AppText>
        <Sparkline
          values={master.sparkline}
          width={60}
          height={22}
          tone={toneOf(master.returnPct)}
        />
      </View>
    </Touchable>
  );
}

export default memo(MasterRow);

const styles = StyleSheet.create({
  row: { ...cardSurface, flexDirection: 'row', alignItems: 'center', gap: 8, padding: 10 },
  mine: { backgroundColor: tint(colors.violet), borderColor: colors.leadBorder },
  place: { alignItems: 'center', gap: 2 },
  who: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
  figure: { alignItems: 'flex-end', gap: 2 },
  caption: { maxWidth: 92 },
});
