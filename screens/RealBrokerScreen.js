import { useTranslation } from 'react-i18next';
import AppText from '../components/ui/AppText';
import Card from '../components/ui/Card';
import Screen from '../components/ui/Screen';
import Stack from '../components/ui/Stack';

const POINTS = ['patterns', 'spread', 'ticks', 'queues', 'vat', 'hours', 'dividends'];

export default function RealBrokerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('realBroker.title')}>
      {/* Nothing here can be pressed, so a keyboard needs this stop to scroll the page. */}
      <Stack tabIndex={0}>
        {POINTS.map((point, place) => (
          <Card key={point} lead={place === 0}>
            <AppText variant="strong" role="heading" aria-level={2}>
              {t(`realBroker.${point}.title`)}
            </AppText>
            <AppText tone="muted">{t(`realBroker.${point}.text`)}</AppText>
          </Card>
        ))}
      </Stack>
    </Screen>
  );
}
