import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

const ICONS = {
  trade: 'swap-horizontal',
  copied_by: 'account-multiple',
  tournament_rank: 'trophy',
  streak: 'fire',
};

/** One reason for points: a rule, or an entry in the history. */
export default function PointRow({ reason, caption, amount }) {
  const { t } = useTranslation();
  return (
    <Row gap={12}>
      <Icon name={ICONS[reason]} tone="accent" />
      <Stack gap={0} style={styles.text}>
        <AppText variant="strong">{t(`points.reasons.${reason}`)}</AppText>
        <AppText variant="caption" tone="muted">
          {caption}
        </AppText>
      </Stack>
      <AppText variant="strong" tone="gold" numeric>
        {amount}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
