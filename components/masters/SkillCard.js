import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import KeyValue from '../ui/KeyValue';
import ProgressBar from '../ui/ProgressBar';
import { shownSkill, skillTone, verdictText } from './masterText';

export default function SkillCard({ master }) {
  const { t } = useTranslation();
  const tone = skillTone(master);
  return (
    <Card>
      <KeyValue
        label={t('skill.title')}
        hint={t('skill.hint')}
        value={`${shownSkill(master)} / 100`}
        tone={tone}
      />
      <ProgressBar value={shownSkill(master) / 100} tone={tone} />
      <AppText variant="strong" tone={master.skillVerdict === 'skilled' ? tone : 'text'}>
        {verdictText(master, t)}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t(`skill.meaning.${master.skillVerdict}`, { days: master.skillDays })}
      </AppText>
    </Card>
  );
}
