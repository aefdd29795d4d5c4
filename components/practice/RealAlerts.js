import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Strip from './Strip';

/** Word from the real portfolio, whose own bell is out of sight in the room. */
export default function RealAlerts({ count, onOpen, onDismiss }) {
  const { t } = useTranslation();
  const actions = (
    <Row gap={0}>
      <Button small variant="ghost" title={t('practice.seeAlerts')} onPress={onOpen} />
      <IconButton
        icon="close"
        size={18}
        tone="muted"
        label={t('common.close')}
        onPress={onDismiss}
      />
    </Row>
  );
  return (
    <Strip icon="bell-ring" tone="accent" testID="real-alerts" action={actions}>
      <AppText variant="caption">{t('practice.realAlerts', { count })}</AppText>
    </Strip>
  );
}
