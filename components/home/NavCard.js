import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Divider from '../ui/Divider';
import Hint from '../ui/Hint';
import KeyValue from '../ui/KeyValue';
import Row from '../ui/Row';
import NavChart from './NavChart';

export default function NavCard({ portfolio }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { nav, dayChange, dayChangePct, cash, availableCash, fills } = portfolio;
  return (
    <Card lead>
      <View>
        <Row between wrap gap={0}>
          <Row gap={6}>
            <AppText variant="label" tone="teal">
              {t('home.nav')}
            </AppText>
            <Hint title={t('home.nav')} text={t('home.navHint')} />
          </Row>
          {fills > 0 && (
            <Button
              small
              variant="ghost"
              title={t('home.performance')}
              style={styles.link}
              onPress={() => navigation.navigate('Performance')}
            />
          )}
        </Row>
        <Row wrap gap={6} align="baseline" testID="nav">
          <AppText numeric variant="display">
            {format.price(nav)}
          </AppText>
          <AppText variant="label" tone="muted">
            {t('home.currency')}
          </AppText>
        </Row>
        <Row wrap testID="day-change" style={styles.change}>
          <Change kind="baht" value={dayChange} />
          <Change value={dayChangePct} />
          <AppText variant="caption" tone="dim">
            {t('home.today')}
          </AppText>
        </Row>
      </View>
      {fills > 0 && <NavChart portfolio={portfolio} />}
      <Divider />
      <KeyValue testID="cash" label={t('home.cash')} value={format.baht(cash)} />
      {availableCash !== cash && (
        <KeyValue
          label={t('home.available')}
          hint={t('home.availableHint')}
          value={format.baht(availableCash)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { rowGap: 0 },
  link: { marginVertical: -12, paddingHorizontal: 0 },
});
