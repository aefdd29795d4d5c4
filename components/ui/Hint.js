import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from './Button';
import Dialog from './Dialog';
import IconButton from './IconButton';

/** Explains a term where it stands. */
export default function Hint({ title, text }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!text) return null;
  return (
    <>
      <IconButton
        icon="information-outline"
        label={t('common.explain', { title })}
        size={16}
        tone="dim"
        style={styles.button}
        onPress={() => setOpen(true)}
      />
      <Dialog visible={open} title={title} message={text} onClose={() => setOpen(false)}>
        <Button title={t('common.gotIt')} variant="secondary" onPress={() => setOpen(false)} />
      </Dialog>
    </>
  );
}

// A full-size target that takes only the icon's room in its line.
const styles = StyleSheet.create({ button: { margin: -14 } });
