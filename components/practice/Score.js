import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import Change from '../ui/Change';
import Row from '../ui/Row';
import Strip from './Strip';

/** Free play's race so far, in percent: the user against the index. */
export default function Score({ score }) {
  const { t } = useTranslation();
  return (
    <Strip quiet icon="flag-checkered" testID="practice-score">
      <Row between wrap>
        {['you', 'index'].map((name) => (
          <Row key={name}>
            <AppText variant="caption" tone="muted">
              {t(`practice.traders.${name}`)}
            </AppText>
            <Change value={score[name]} />
          </Row>
        ))}
      </Row>
    </Strip>
  );
}
