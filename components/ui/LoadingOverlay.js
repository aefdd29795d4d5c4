import { useTranslation } from 'react-i18next';
import Spinner from 'react-native-loading-spinner-overlay';
import { colors } from '../../styles/theme';
import Loading from './Loading';

export default function LoadingOverlay({ visible }) {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <Spinner visible overlayColor={colors.backdrop}>
      <Loading label={t('common.working')} />
    </Spinner>
  );
}
