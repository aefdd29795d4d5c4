import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

export default function Shortcuts({ pointsToday = 0 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tiles = [
    { screen: 'Orders', icon: 'clipboard-text-clock-outline', tone: 'teal' },
    { screen: 'Strategies', icon: 'robot-outline', tone: 'accent' },
    { screen: 'Points', icon: 'star-circle-outline', tone: 'gold' },
  ];
  return (
    <Row align="stretch">
      {tiles.map(({ screen, icon, tone }) => (
        <Card
          key={screen}
          testID={`tile-${screen}`}
          style={styles.tile}
          onPress={() => navigation.navigate(screen)}
        >
          <Icon name={icon} size={30} tone={tone} />
          <AppText variant="label" align="center">
            {t(`home.tiles.${screen}`)}
          </AppText>
          <AppText variant="tiny" tone="dim" align="center">
            {t(`home.tiles.${screen}Text`, { points: pointsToday })}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    flex: 1,
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
