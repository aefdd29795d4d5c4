import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../ui/IconButton';
import Row from '../../ui/Row';
import { fitted } from './viewport';

const STEPS = {
  earlier: ['chevron-left', ({ count, back }) => ({ count, back: back + count / 2 })],
  zoomOut: ['magnify-minus-outline', ({ count, back }) => ({ count: count * 1.5, back })],
  zoomIn: ['magnify-plus-outline', ({ count, back }) => ({ count: count / 1.5, back })],
  latest: ['page-last', ({ count }) => ({ count, back: 0 })],
};

/** What dragging and pinching do, for a mouse, a keyboard or a screen reader. */
export default memo(function ZoomButtons({ total, onChange }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      {Object.entries(STEPS).map(([name, [icon, step]]) => (
        <IconButton
          key={name}
          icon={icon}
          tone="muted"
          label={t(`chart.${name}`)}
          onPress={() => onChange((view) => step(fitted(view, total)))}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
