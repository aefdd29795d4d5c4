import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { toneOf } from '../../styles/theme';
import Sparkline from '../charts/Sparkline';
import Badge from '../ui/Badge';
import Podium from '../ui/Podium';
import figureOf from './figureOf';
import RiskBadge from './RiskBadge';

export default function MasterPodium({ masters, sort, myId, followedIds, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();

  const entries = masters.map((master) => {
    const { value, tone, caption } = figureOf(master, sort, { t, format });
    return {
      id: master.id,
      rank: master.rank,
      name: master.displayName,
      value,
      valueTone: tone,
      caption,
      badge: master.simulated ? t('common.simulated') : undefined,
      mine: master.id === myId,
      extra: (
        <>
          <Sparkline
            values={master.sparkline}
            width={68}
            height={22}
            tone={toneOf(master.returnPct)}
          />
          {followedIds.includes(master.id) && <Badge label={t('masters.following')} tone="teal" />}
          <RiskBadge score={master.riskScore} />
        </>
      ),
    };
  });

  return <Podium entries={entries} onPress={({ id }) => onOpen(id)} />;
}
