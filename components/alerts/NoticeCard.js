import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { colors, tint } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

// A notice leads to the thing that it names.
const SUBJECTS = [
  { param: 'orderId', screen: 'OrderDetail', icon: 'receipt-text-outline' },
  { param: 'followId', screen: 'FollowDetail', icon: 'account-alert-outline' },
  { param: 'strategyId', screen: 'Strategies', icon: 'robot-outline' },
  { param: 'tournamentId', screen: 'TournamentDetail', icon: 'trophy-outline' },
];

export default function NoticeCard({ notice: { message, params, createdAt }, now, fresh }) {
  const format = useFormat();
  const navigation = useNavigation();
  const subject = SUBJECTS.find(({ param }) => params[param]);
  const open =
    subject && (() => navigation.navigate(subject.screen, { id: params[subject.param] }));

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
