import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import ShareCode from './ShareCode';

export default function SpeedSheet({ sitting, view, onRestart, onClose }) {
  const { t } = useTranslation();
  const [restarting, setRestarting] = useState(false);
  const { plan, speeds } = sitting;
  const runs = view.step?.kind === 'stretch';

  function choose(speed) {
    sitting.setSpeed(speed);
    sitting.play();
    onClose();
  }

  return (
    <Sheet visible title={t('practice.speed')} onClose={onClose}>
      {runs ? (
        <Row wrap gap={4}>
          {[...speeds, 'jump'].map((speed) => (
            <Chip
              key={speed}
              label={t(`practice.speeds.${speed}`)}
              selected={speed === view.speed}
              onPress={() => choose(speed)}
            />
          ))}
        </Row>
      ) : (
        <Banner text={t('practice.waitsForYou')} />
      )}
      {plan.mood ? <ShareCode plan={plan} /> : null}
      {restarting ? (
        <Banner
          tone="down"
          text={t('practice.restartQuestion')}
          action={t('practice.restart')}
          onAction={onRestart}
        />
      ) : (
        <Button
          small
          variant="secondary"
          icon="restart"
          title={t('practice.restart')}
          onPress={() => setRestarting(true)}
        />
      )}
    </Sheet>
  );
}
