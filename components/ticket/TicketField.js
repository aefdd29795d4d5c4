import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { toBaht } from '../../rules/money';
import { isRelative, TYPED_FIELDS } from '../../rules/ticket/fields';
import { percentAway } from '../../rules/ticket/prices';
import { switchUnit } from '../../rules/ticket/shortcuts';
import { sizes } from '../../styles/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Stepper from '../ui/Stepper';
import Touchable from '../ui/Touchable';
import Control from './Control';

/** The field's value in its other unit. A tap makes that the unit to type in. */
function OtherUnit({ ticket, name, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, review, change } = ticket;
  const [value, base] = [review.draft[name], review.bases[name]];
  const [plain, relative] = name === 'condVolumeMin' ? ['shares', 'times'] : ['baht', 'percent'];
  const unit = isRelative(form, name) ? plain : relative;
  const figures = {
    baht: format.baht(toBaht(value)),
    percent: format.signedPercent(percentAway(base, value)),
    shares: format.volume(value),
    times: t('ticket.timesUsual', { times: format.number(value / base, 1) }),
  };
  const action = t(`ticket.typeIn.${unit}`);

  return (
    <Touchable
      testID={`ticket-${name}-unit`}
      label={[t(`ticket.fields.${name}`), value && figures[unit], action]
        .filter(Boolean)
        .join(', ')}
      style={styles.words}
      onPress={() => change(switchUnit(form, name, review))}
    >
      {children}
      <Row gap={4}>
        <Icon name="swap-horizontal" size={16} tone="accent" />
        <AppText variant="caption" tone="accent" style={styles.figure}>
          {value ? figures[unit] : action}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** One of the ticket's numbers, on one line with its name. `caption` goes under the name. */
export default function TicketField({ ticket, name, caption, optional, ...props }) {
  const { t } = useTranslation();
  const field = ticket.field(name);
  const hasUnits = TYPED_FIELDS[name].relative && ticket.review.bases[name] > 0;
  const words = (
    <>
      <AppText variant="label">{field.label}</AppText>
      {caption ? (
        <AppText variant="caption" tone="dim">
          {caption}
        </AppText>
      ) : null}
    </>
  );

  return (
    <Control name={name}>
      <Stepper
        {...field}
        {...props}
        selectTextOnFocus
        placeholder={optional ? t('ticket.notSet') : undefined}
        beside={
          hasUnits ? (
            <OtherUnit ticket={ticket} name={name}>
              {words}
            </OtherUnit>
          ) : (
            words
          )
        }
      />
    </Control>
  );
}

const styles = StyleSheet.create({
  words: { justifyContent: 'center', minHeight: sizes.touch },
  figure: { flexShrink: 1 },
});
