import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';

/** A card whose content is one tap away. It opens by itself whenever `wanted` turns true. */
export default function Folded({ icon, title, summary, wanted = false, children }) {
  const [opened, setOpened] = useState(wanted);
  const [wasWanted, setWasWanted] = useState(wanted);
  if (wanted !== wasWanted) {
    setWasWanted(wanted);
    if (wanted) setOpened(true);
  }

  return (
    <Card style={styles.card}>
      <Touchable label={title} aria-expanded={opened} onPress={() => setOpened(!opened)}>
        <Row style={styles.heading}>
          <Icon name={icon} size={20} tone="teal" />
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {summary}
          <Icon name={opened ? 'chevron-up' : 'chevron-down'} size={22} tone="dim" />
        </Row>
      </Touchable>
      {opened && <Stack style={styles.content}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  heading: { minHeight: sizes.touch },
  title: { flex: 1 },
  content: { paddingBottom: 10 },
});
