import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useOutlook from '../../hooks/useOutlook';
import { oddsOf } from '../../rules/ticket/outlook';
import { spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Divider from '../ui/Divider';
import Hint from '../ui/Hint';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

/** How likely a complete order, or an alert, is to trigger, with a longer validity where that helps. */
export default function Likelihood({ ticket, neverExpires }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft } = ticket.review;
  const outlook = useOutlook(draft, ticket.setting, neverExpires);
  if (outlook.length === 0) return null;

  const title = t(draft.type === 'limit' ? 'likelihood.fills' : 'likelihood.triggers');
  const offer = outlook.find(({ isOffer }) => isOffer);
  const chances = outlook.map(({ span, date, chance }) => {
    const { wording, ...odds } = oddsOf(chance);
    return t(`likelihood.spans.${span}`, {
      odds: t(`likelihood.odds.${wording}`, odds),
      day: format.day(date),
    });
  });

  return (
    <>
      <Divider />
      <Row>
        <Stack gap={0} style={styles.words}>
          <Row gap={6}>
            <AppText variant="label" tone="teal">
              {title}
            </AppText>
            <Hint title={title} text={t('likelihood.hint')} />
          </Row>
          <AppText variant="caption" testID="likelihood">
            {chances.join('\n')}
          </AppText>
        </Stack>
        {offer && (
          <Button
            small
            variant="secondary"
            title={t(`likelihood.keepFor.${offer.span}`)}
            style={styles.offer}
            onPress={() => ticket.change({ validity: offer.date })}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  offer: { maxWidth: '34%', paddingHorizontal: spacing.md },
});
