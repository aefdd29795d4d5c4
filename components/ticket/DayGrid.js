import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { bangkok, bangkokDate, DAY } from '../../rules/calendar';
import { colors, radius, sizes } from '../../styles/theme';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

const WEEK = 7;

function weeksAround(dates) {
  const start = Date.parse(dates[0]) - bangkok(dates[0]).day() * DAY;
  const days = (Date.parse(dates[dates.length - 1]) - start) / DAY + 1;
  return Array.from({ length: Math.ceil(days / WEEK) }, (_, week) =>
    Array.from({ length: WEEK }, (_, day) => bangkokDate(start + (week * WEEK + day) * DAY)),
  );
}

/** A calendar in which only `dates` can be chosen. The system's picker cannot skip holidays. */
export default function DayGrid({ dates, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();

  function renderDay(date) {
    const day = bangkok(date).date();
    const allowed = dates.includes(date);
    const namesMonth = day === 1 || date === dates[0];
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={date === value}
        label={format.date(date)}
        disabled={!allowed}
        onPress={() => onChange(date)}
        style={[styles.day, allowed && styles.allowed, date === value && styles.chosen]}
      >
        <AppText
          variant={namesMonth ? 'tiny' : 'strong'}
          tone={allowed ? 'text' : 'dim'}
          align="center"
        >
          {namesMonth ? format.day(date) : day}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('ticket.lastDay')} style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {t('ticket.weekdays')
          .split(' ')
          .map((name) => (
            <AppText key={name} variant="tiny" tone="muted" align="center" style={styles.weekday}>
              {name}
            </AppText>
          ))}
      </View>
      {weeksAround(dates).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  week: { flexDirection: 'row', gap: 3 },
  weekday: { flex: 1 },
  day: { borderRadius: radius.sm, flex: 1, justifyContent: 'center', minHeight: sizes.touch + 4 },
  allowed: { backgroundColor: colors.raised },
  chosen: { backgroundColor: colors.selected },
});
