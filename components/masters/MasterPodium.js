import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Podium from '../ui/Podium';
import figureOf from './figureOf';
import { shownSkill, skillTone, verdictText, warningsOf } from './masterText';

export default function MasterPodium({ masters, sort, period, myId, followedIds, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();

  const entries = masters.map((master) => {
    const { value, tone, caption } = figureOf(master, { sort, period }, { t, format });
    const score = sort === 'skill' ? '' : `${t('skill.score', { score: shownSkill(master) })}\n`;
    return {
      id: master.id,
      rank: master.rank,
      name: master.displayName,
      simulated: master.simulated,
      value,
      valueTone: tone,
      caption,
      badge: master.simulated ? t('common.simulated') : undefined,
      mine: master.id === myId,
      extra: (
        <>
          <AppText variant="tiny" tone={skillTone(master)} align="center">
            {score + verdictText(master, t)}
          </AppText>
          {warningsOf(master, t).map(({ label, tone: warningTone }) => (
            <AppText key={label} variant="tiny" tone={warningTone} align="center">
              {label}
            </AppText>
          ))}
          {followedIds.includes(master.id) && <Badge label={t('masters.following')} tone="teal" />}
        </>
      ),
    };
  });

  return <Podium entries={entries} onPress={({ id }) => onOpen(id)} />;
}
