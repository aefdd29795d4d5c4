import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';

/**
 * An open sheet that asks before it drops what was typed. The question takes the place of `action`,
 * because a dialog that closes together with its sheet can freeze an iPhone.
 */
export default function FormSheet({ form, action, onClose, ...sheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [askedAbout, setAskedAbout] = useState(null);
  const asking = askedAbout === form.values;
  const fault = form.error ?? (Object.keys(form.errors).length > 0 && t('follow.checkFields'));
  const close = () =>
    form.changed && !asking && navigation.isFocused() ? setAskedAbout(form.values) : onClose();

  const footer = asking ? (
    <>
      <Banner text={t('follow.discard')} />
      <Row>
        <Button small grow variant="danger" title={t('common.discard')} onPress={onClose} />
        <Button small grow title={t('common.keepEditing')} onPress={() => setAskedAbout(null)} />
      </Row>
    </>
  ) : (
    <>
      <Banner tone="down" text={fault} />
      {action}
    </>
  );
  return <Sheet visible onClose={close} footer={<Stack gap={8}>{footer}</Stack>} {...sheet} />;
}
