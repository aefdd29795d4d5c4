import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LENGTHS, MOODS, newRoomCode, readRoomCode } from '../../rules/practice/roomCode';
import IconLine from '../account/IconLine';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Field from '../ui/Field';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import { marketName } from './practiceText';

const USUAL = { mood: 'rising', length: 'month' };
const MOOD_ICONS = {
  calm: 'waves',
  rising: 'trending-up',
  falling: 'trending-down',
  wild: 'flash',
};

function MarketSheet({ onOpenRoom, onClose }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(USUAL);
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const shared = readRoomCode(typed);
  const { mood, length } = shared ?? chosen;

  function type(text) {
    setTyped(text);
    setRefused(false);
  }

  function choose(choice) {
    setChosen({ mood, length, ...choice });
    type('');
  }

  function start() {
    if (typed.trim() && !shared) return setRefused(true);
    onClose();
    return onOpenRoom(shared?.code ?? newRoomCode(chosen, Math.random));
  }

  return (
    <Sheet
      visible
      title={t('practice.freePlay')}
      footer={<Button icon="play" title={t('practice.start')} onPress={start} />}
      onClose={onClose}
    >
      <AppText variant="label" tone="muted">
        {t('practice.mood')}
      </AppText>
      <Row wrap gap={4}>
        {Object.values(MOODS).map((value) => (
          <Chip
            key={value}
            icon={MOOD_ICONS[value]}
            label={t(`practice.moods.${value}`)}
            selected={value === mood}
            onPress={() => choose({ mood: value })}
          />
        ))}
      </Row>
      <AppText variant="label" tone="muted">
        {t('practice.length')}
      </AppText>
      <Row wrap gap={4}>
        {Object.values(LENGTHS).map((value) => (
          <Chip
            key={value}
            label={t(`practice.lengths.${value}`)}
            selected={value === length}
            onPress={() => choose({ length: value })}
          />
        ))}
      </Row>
      <Field
        label={t('practice.code')}
        help={t('practice.codeHelp')}
        error={refused && t('practice.codeWrong')}
        autoCapitalize="characters"
        maxLength={500}
        value={typed}
        onChangeText={type}
        onSubmitEditing={start}
      />
    </Sheet>
  );
}

export default function FreePlayCard({ onOpenRoom }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <Card>
      <IconLine
        icon="gamepad-variant"
        tone="teal"
        title={t('practice.freePlay')}
        text={t('practice.freePlayText', { market: marketName(t, USUAL) })}
      />
      <Row>
        <Button
          small
          grow
          variant="secondary"
          title={t('practice.choose')}
          onPress={() => setChoosing(true)}
        />
        <Button
          small
          grow
          variant="secondary"
          icon="play"
          title={t('practice.playNow')}
          testID="free-play"
          onPress={() => onOpenRoom(newRoomCode(USUAL, Math.random))}
        />
      </Row>
      {choosing && <MarketSheet onOpenRoom={onOpenRoom} onClose={() => setChoosing(false)} />}
    </Card>
  );
}
