import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import KeyValue from '../ui/KeyValue';
import SectionTitle from '../ui/SectionTitle';
import PositionRow from './PositionRow';

function TotalRisk({ portfolio: { atRisk, unprotectedValue, nav } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const share = format.percent((atRisk * 100) / nav, 1);
  const unprotected = format.bahtShort(Math.round(unprotectedValue));
  return (
    <Card testID="total-risk" style={styles.risk}>
      <KeyValue
        label={t('home.risk.title')}
        hint={t('home.risk.hint')}
        value={format.bahtShort(Math.round(atRisk))}
      />
      <AppText variant="caption" tone="dim">
        {t(unprotectedValue > 0 ? 'home.risk.some' : 'home.risk.none', { share, unprotected })}
      </AppText>
    </Card>
  );
}

export default function Positions({ portfolio }) {
  const { t } = useTranslation();
  if (portfolio.positions.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('home.positions')} hint={t('home.positionsHint')} />
      <TotalRisk portfolio={portfolio} />
      {portfolio.positions.map((position) => (
        <PositionRow key={position.symbol} position={position} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ risk: { gap: 0, paddingVertical: 10 } });
