import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { colors, tint } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

const byId = (param, screen, icon) => ({
  param,
  screen,
  icon,
  paramsOf: (params) => ({ id: params[param] }),
});
const ofShare = ({ symbol }) => ({ symbol });

// A notice leads to what it is about: the first of these that has its kind, or one of its params.
const SUBJECTS = [
  {
    kind: 'priceAlert',
    screen: 'OrderTicket',
    icon: 'bell-ring-outline',
    paramsOf: ({ symbol, last }) => ({ symbol, alertedAt: last }),
  },
  { kind: 'dividendPaid', screen: 'TickerDetail', icon: 'cash-plus', paramsOf: ofShare },
  { kind: 'copyDigest', screen: 'Follows', icon: 'content-copy' },
  { kind: 'ownSharesKept', screen: 'Follows', icon: 'shield-check-outline' },
  { kind: 'newFollowers', screen: 'Followers', icon: 'account-heart-outline' },
  byId('orderId', 'OrderDetail', 'receipt-text-outline'),
  byId('followId', 'FollowDetail', 'account-alert-outline'),
  byId('strategyId', 'Strategies', 'robot-outline'),
  byId('tournamentId', 'TournamentDetail', 'trophy-outline'),
  byId('masterId', 'MasterProfile', 'crown-outline'),
  { param: 'symbol', screen: 'TickerDetail', icon: 'newspaper-variant-outline', paramsOf: ofShare },
];

export default function NoticeCard({ notice: { kind, message, params, createdAt }, now, fresh }) {
  const format = useFormat();
  const navigation = useNavigation();
  const subject = SUBJECTS.find((one) => one.kind === kind || params[one.param]);
  const open = subject && (() => navigation.navigate(subject.screen, subject.paramsOf?.(params)));

  return (
    <Card lead={fresh} onPress={open} label={message} testID="notice">
      <Row gap={10}>
        <View style={styles.disc}>
          <Icon name={subject?.icon ?? 'bell-outline'} size={20} tone="accent" />
        </View>
        <View style={styles.words}>
          <AppText>{message}</AppText>
          <AppText variant="caption" tone="dim">
            {format.ago(createdAt, now)}
          </AppText>
        </View>
        {subject && <Icon name="chevron-right" size={20} tone="dim" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    backgroundColor: tint(colors.violet),
    borderRadius: 20,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
  words: { flex: 1 },
});
