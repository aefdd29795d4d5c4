import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { useGetMasterQuery } from '../../store/mastersApi';
import Banner from '../ui/Banner';

/** Names the mistake that a simulated Master is there to show, if any. `master` needs only its id. */
export default function MistakeLine({ master: { id, simulated } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { currentData: master } = useGetMasterQuery(id, {
    skip: simulated === false,
    refetchOnMountOrArgChange: false,
  });
  if (!master?.mistake) return null;

  return (
    <Banner
      icon="school-outline"
      text={t('mistakes.line', {
        name: t(`mistakes.${master.mistake}.name`),
        lesson: t(`mistakes.${master.mistake}.lesson`),
        fees: format.bahtShort(Math.round(master.fees)),
        part: format.percent(master.feesPct, 1),
      })}
    />
  );
}
