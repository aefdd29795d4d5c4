import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import { followBadge, sizeText } from './followText';

export default function FollowHeading({ follow }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap={10}>
      <Avatar name={follow.masterName} simulated={follow.simulated} size={44} />
      <View style={styles.words}>
        <Row gap={6} wrap>
          <AppText variant="strong" numberOfLines={1} style={styles.name}>
            {follow.masterName}
          </AppText>
          <Badge {...followBadge(follow, t)} />
          {follow.simulated && <Badge label={t('common.simulated')} />}
        </Row>
        <AppText variant="caption" tone="muted">
          {sizeText(follow, t, format)}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} tone="dim" />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 }, name: { maxWidth: '100%' } });
