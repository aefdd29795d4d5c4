import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../styles/theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Field from '../ui/Field';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import SwitchRow from '../ui/SwitchRow';
import Touchable from '../ui/Touchable';
import { countProtections } from './followForm';

const TYPED = ['lossLimitThb', 'budgetThb', 'maxPriceMovePct'];

export default function ProtectionFields({ form }) {
  const { t } = useTranslation();
  const { values, errors } = form;
  const count = countProtections(values);
  const [opened, setOpened] = useState(count > 0);
  if (!opened && TYPED.some((name) => errors[name])) setOpened(true);

  const words = (name) => ({ label: t(`follow.${name}`), help: t(`follow.${name}Help`) });
  const field = (name, affix) => (
    <Field
      numeric
      placeholder={t('follow.off')}
      {...words(name)}
      {...affix}
      {...form.field(name)}
    />
  );
  const toggle = (name) => (
    <SwitchRow {...words(name)} value={values[name]} onChange={(on) => form.set(name, on)} />
  );

  return (
    <Card style={styles.card}>
      <Touchable
        label={t('follow.protections')}
        aria-expanded={opened}
        onPress={() => setOpened(!opened)}
      >
        <Row style={styles.heading}>
          <Icon name="shield-check-outline" size={20} tone="teal" />
          <AppText variant="strong" style={styles.title}>
            {t('follow.protections')}
          </AppText>
          <Badge
            tone={count > 0 ? 'teal' : 'dim'}
            label={count > 0 ? t('follow.protectionsOn', { number: count }) : t('follow.off')}
          />
          <Icon name={opened ? 'chevron-up' : 'chevron-down'} size={22} tone="dim" />
        </Row>
      </Touchable>
      {opened && (
        <Stack style={styles.fields}>
          {field('lossLimitThb', { prefix: '฿' })}
          {values.lossLimitThb !== '' && toggle('sellOnLossLimit')}
          {field('budgetThb', { prefix: '฿' })}
          {field('maxPriceMovePct', { suffix: '%' })}
          {toggle('keepOwnShares')}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  heading: { minHeight: sizes.touch },
  title: { flex: 1 },
  fields: { paddingBottom: 10 },
});
