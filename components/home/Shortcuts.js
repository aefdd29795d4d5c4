import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

const FOUR_ACROSS = 360;

export default function Shortcuts({ pointsToday = 0 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < FOUR_ACROSS ? '40%' : 0;
  const tiles = [
    { screen: 'Orders', icon: 'clipboard-text-clock-outline', tone: 'teal' },
    { screen: 'Practice', icon: 'school', tone: 'gold' },
    { screen: 'Strategies', icon: 'robot-outline', tone: 'accent' },
    { screen: 'Points', icon: 'star-circle-outline', tone: 'gold' },
  ];
  return (
    <Row wrap gap={6} align="stretch">
      {tiles.map(({ screen, icon, tone }) => (
        <Card
          key={screen}
          testID={`tile-${screen}`}
          style={[styles.tile, { flexBasis }]}
          onPress={() => navigation.navigate(screen)}
        >
          <Icon name={icon} size={26} tone={tone} />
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
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
});
