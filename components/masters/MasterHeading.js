import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { toneOf } from '../../styles/theme';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Figures from '../ui/Figures';
import Row from '../ui/Row';
import RiskBadge from './RiskBadge';

export default function MasterHeading({ master }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card lead>
      <Row gap={12}>
        <Avatar name={master.displayName} size={56} />
        <View style={styles.who}>
          <AppText variant="title" role="heading">
            {master.displayName}
          </AppText>
          <Row gap={4} wrap>
            <Badge label={t('masterProfile.rank', { rank: master.rank })} tone="muted" />
            <RiskBadge score={master.riskScore} />
            {master.simulated && <Badge label={t('common.simulated')} tone="accent" />}
          </Row>
        </View>
      </Row>
      <AppText variant="caption" tone="muted">
        {master.style
          ? t(`botStyles.${master.style}`)
          : t('masterProfile.since', { date: format.date(master.masterSince) })}
      </AppText>
      <Figures
        items={[
          {
            label: t('masterProfile.returnInDays', { days: master.returnDays }),
            value: format.signedPercent(master.returnPct),
            tone: toneOf(master.returnPct),
          },
          { label: t('masterProfile.nav'), value: format.bahtShort(Math.round(master.nav)) },
          { label: t('masters.sort.followers'), value: format.number(master.followers) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  who: { flex: 1, gap: 4 },
});
