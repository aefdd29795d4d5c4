import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { INACTIVE_DAYS } from '../../rules/masters/periods';
import { toneOf } from '../../styles/theme';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Figures from '../ui/Figures';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import MasterBadges from './MasterBadges';
import { paceText } from './masterText';
import ReportButton from './ReportButton';

export default function MasterHeading({ master, reportable }) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = (label, percent) => ({
    label,
    value: format.signedPercent(percent),
    tone: toneOf(percent),
  });
  const habits = [
    paceText(master, t),
    ...master.labels.map((label) => t(`masters.labelText.${label}`, { days: INACTIVE_DAYS })),
  ];

  return (
    <Card lead>
      <Row gap={12}>
        <Avatar name={master.displayName} simulated={master.simulated} size={56} />
        <View style={styles.who}>
          <AppText variant="title" role="heading">
            {master.displayName}
          </AppText>
          <MasterBadges master={master}>
            <Badge label={t('masterProfile.rank', { rank: master.rank })} />
          </MasterBadges>
        </View>
      </Row>
      {master.bio ? (
        <Row gap={0}>
          <AppText variant="caption" style={styles.text}>
            {master.bio}
          </AppText>
          {reportable && <ReportButton masterId={master.id} />}
        </Row>
      ) : null}
      <Row gap={6}>
        <Icon name="clock-outline" size={16} tone="muted" />
        <AppText variant="caption" tone="muted" style={styles.text}>
          {habits.join(' · ')}
        </AppText>
      </Row>
      <Figures
        items={[
          change(t('masterProfile.returnInDays', { days: master.returnDays }), master.returnPct),
          change(t('masterProfile.lead'), master.leadPct),
          { label: t('masters.sort.followers'), value: format.number(master.followers) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  who: { flex: 1, gap: 4 },
  text: { flex: 1 },
});
