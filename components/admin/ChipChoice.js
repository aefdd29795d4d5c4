import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

/** One of a few values, for labels too long to share a segmented control. */
export default function ChipChoice({ label, choices, labelOf, value, onChange }) {
  return (
    <Stack gap={6}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <Row wrap>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={labelOf(choice)}
            selected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </Row>
    </Stack>
  );
}
