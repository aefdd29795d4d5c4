import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useFormat from '../../hooks/useFormat';
import { readRoomCode } from '../../rules/practice/roomCode';
import { selectSaves } from '../../store/savedRooms';
import { colors } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import { clockText, lessonText, marketName } from './practiceText';

/** The room that was played last, and the last free play. Other lessons resume from their cards. */
export default function UnfinishedRooms({ onOpenRoom }) {
  const { t } = useTranslation();
  const format = useFormat();
  const unfinished = useSelector(selectSaves).filter(({ over }) => !over);
  const lastFree = unfinished.find(({ id }) => readRoomCode(id));
  const shown = unfinished.filter((save, place) => place === 0 || save === lastFree);
  // Under a running room it would be drawn again for every save.
  if (!useIsFocused()) return null;

  return shown.map((save, place) => {
    const market = readRoomCode(save.id);
    const name = market ? marketName(t, market) : lessonText({ t }, save.id, 'title');
    return (
      <Card key={save.id} style={styles.card} onPress={() => onOpenRoom(save.id)}>
        <Icon name="play-circle" size={36} tone="gold" />
        <View style={styles.words}>
          <AppText variant="strong">{t('practice.resume', { name })}</AppText>
          <AppText
            numeric
            variant="caption"
            tone="muted"
            testID={place ? undefined : 'practice-clock'}
          >
            {clockText({ t, format }, save)}
          </AppText>
        </View>
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderColor: colors.gold, flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
});
