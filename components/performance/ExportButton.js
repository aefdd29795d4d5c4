import { useTranslation } from 'react-i18next';
import useInPractice from '../../hooks/useInPractice';
import useToast from '../../hooks/useToast';
import { saveCsv } from '../../services/saveCsv';
import { useLazyGetTradesCsvQuery } from '../../store/performanceApi';
import Button from '../ui/Button';

export default function ExportButton() {
  const { t } = useTranslation();
  const toast = useToast();
  const [fetchCsv, { isFetching }] = useLazyGetTradesCsvQuery();

  async function exportFills() {
    const { data, error } = await fetchCsv();
    if (error) toast(error.message, 'down');
    else
      await saveCsv('tamtrade-fills.csv', data).catch(() =>
        toast(t('performance.exportFailed'), 'down'),
      );
  }

  // A file of practice fills could be taken for the real ones.
  if (useInPractice()) return null;
  return (
    <Button
      small
      needsNetwork
      variant="secondary"
      icon="tray-arrow-down"
      title={t('performance.export')}
      loading={isFetching}
      onPress={exportFills}
    />
  );
}
