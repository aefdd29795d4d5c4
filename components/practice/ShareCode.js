import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useShareLink from '../../hooks/useShareLink';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';

export default function ShareCode({ plan: { id: code }, result }) {
  const { t } = useTranslation();
  const format = useFormat();
  const share = useShareLink();
  const percent = format.signedPercent(result?.traders[0].percent);
  const title = t(result ? 'practice.shareResult' : 'practice.shareMarket', { code, percent });
  return (
    <Card>
      <AppText variant="caption" tone="muted">
        {t('practice.sameMarket')}
      </AppText>
      <Row between wrap>
        <AppText selectable variant="headline" tone="gold" testID="practice-code">
          {code}
        </AppText>
        <Button
          small
          variant="secondary"
          icon="share-variant"
          title={t('practice.share')}
          onPress={() => share({ title, path: `/practice/${code}` })}
        />
      </Row>
    </Card>
  );
}
