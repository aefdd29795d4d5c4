import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';

export default function Findings({ findings }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <SectionTitle title={t('performance.findingsTitle')} />
      <Card>
        {findings.map(({ kind, symbol, amount, other, weightPct }) => (
          <Row key={kind} gap={10} align="flex-start">
            <Icon name="lightbulb-on-outline" size={18} tone="gold" />
            <AppText style={styles.text}>
              {t(`performance.findings.${kind}`, {
                symbol,
                amount: format.bahtShort(amount),
                other: format.bahtShort(other),
                weight: format.percent(weightPct, 0),
              })}
            </AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
