import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { MINUTE } from '../../rules/calendar';
import { ALERT_LIFETIME } from '../../rules/copying/limits';
import { sizes, toneOf } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Figures from '../ui/Figures';
import Icon from '../ui/Icon';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import AlertActions from './AlertActions';
import { copyOutcome } from '../../services/alertText';
import FeedHeading from './FeedHeading';
import MasterNote from './MasterNote';
import NoteLine from './NoteLine';

const HURRY_UNDER = 3 * MINUTE;
const STATUS_TONES = {
  copied: 'up',
  placed: 'teal',
  failed: 'down',
  dismissed: 'dim',
  expired: 'dim',
};

/** An alert is `copied` once an order is placed, but only a fill earns the word. */
function statusOf({ status, copy }, timeLeft) {
  if (copy && copy.status !== 'filled') return copy.reason ? 'failed' : 'placed';
  // Offline, nobody tells us that the time is up.
  return status === 'new' && timeLeft <= 0 ? 'expired' : status;
}

function Prices({ alert, last }) {
  const { t } = useTranslation();
  const format = useFormat();
  const move = last ? (100 * (last - alert.price)) / alert.price : null;
  return (
    <Figures
      items={[
        { label: t('alerts.theirPrice'), value: format.price(alert.price) },
        {
          label: t('alerts.priceNow', { move: format.signedPercent(move) }),
          value: format.price(last),
          tone: move ? toneOf(move) : 'text',
        },
        { label: t('alerts.yourQty'), value: format.number(alert.suggestedQty) },
      ]}
    />
  );
}

function CopyLine({ alert }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { text, tone, icon } = copyOutcome(alert, t, format);
  return (
    <Touchable
      label={text}
      style={styles.copy}
      onPress={() => navigation.navigate('OrderDetail', { id: alert.orderId })}
    >
      <Row gap={6}>
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="label" style={styles.words}>
          {text}
        </AppText>
        <Icon name="chevron-right" size={20} tone="dim" />
      </Row>
    </Touchable>
  );
}

/** One Master's fill. `last` is the share's price now, and `now` the market's time. */
export default function AlertCard({ alert, last, now, fresh, withMaster }) {
  const { t } = useTranslation();
  const format = useFormat();
  const left = Math.min(ALERT_LIFETIME, Date.parse(alert.expiresAt) - now);
  const status = statusOf(alert, left);
  const open = status === 'new';
  const clockTone = left < HURRY_UNDER ? 'gold' : 'teal';
  const timeLeft = t('alerts.timeLeft', { time: format.duration(left) });
  const badge = open
    ? { label: timeLeft, tone: clockTone, icon: 'clock-outline' }
    : { label: t(`alerts.status.${status}`), tone: STATUS_TONES[status] };

  return (
    <Card lead={fresh || open} testID="alert">
      <FeedHeading entry={alert} {...{ now, badge, withMaster }} />
      <AppText tone="muted">
        {t(`alerts.trade.${alert.soldPct === 100 ? 'sellOut' : alert.side}`, {
          qty: format.number(alert.qty),
          price: format.baht(alert.price),
          percent: alert.soldPct,
        })}
      </AppText>
      <MasterNote entry={alert} />
      {open && <Prices alert={alert} last={last} />}
      {alert.copy ? (
        <CopyLine alert={alert} />
      ) : (
        <NoteLine entry={alert} advise={open && alert.noteStands} />
      )}
      {open && <ProgressBar value={left / ALERT_LIFETIME} tone={clockTone} label={timeLeft} />}
      {open && <AlertActions alert={alert} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  copy: { justifyContent: 'center', marginVertical: -8, minHeight: sizes.touch },
  words: { flex: 1 },
});
