import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

export default function PersonCard({ name, simulated, caption, right, children }) {
  return (
    <Card>
      <Row gap={12}>
        <Avatar name={name} simulated={simulated} size={40} />
        <Stack gap={0} style={styles.name}>
          <AppText variant="strong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        </Stack>
        {right}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
