import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';

/** Whose copies a position is, or which strategy's. Nothing when it is all the user's own. */
export default function PositionOrigins({ position: { lots } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (lots.every(({ source }) => source === 'manual')) return null;

  const parts = lots.map(({ source, name, qty }) =>
    t(`home.origins.${source}`, { qty: format.number(qty), name: name ?? t('home.unnamed') }),
  );
  return (
    <AppText variant="caption" tone="accent">
      {parts.join(' · ')}
    </AppText>
  );
}
