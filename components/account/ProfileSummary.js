import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Figures from '../ui/Figures';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

export default function ProfileSummary({ profile, portfolio }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = [
    { label: t('account.nav'), value: format.bahtShort(portfolio && Math.round(portfolio.nav)) },
    { label: t('account.trades'), value: format.number(portfolio?.fills) },
    { label: t('account.points'), value: format.number(profile.points), tone: 'gold' },
  ];
  return (
    <>
      <Stack gap={4} style={styles.identity}>
        <Avatar name={profile.displayName} size={96} ring={profile.isMaster ? 'gold' : undefined} />
        <AppText variant="title" align="center" style={styles.fitting}>
          {profile.displayName}
        </AppText>
        <Row wrap style={styles.fitting}>
          <AppText
            variant="caption"
            tone="dim"
            style={styles.fitting}
          >{`@${profile.username}`}</AppText>
          {profile.isMaster && <Badge icon="crown" tone="gold" label={t('account.master')} />}
        </Row>
      </Stack>
      <Card>
        <Figures items={figures} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  // A name with no space in it has to break somewhere.
  fitting: { justifyContent: 'center', maxWidth: '100%' },
});
