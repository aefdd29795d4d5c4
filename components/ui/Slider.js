import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useWidth from '../../hooks/useWidth';
import { colors, sizes } from '../../styles/theme';
import AppText from './AppText';
import Row from './Row';

const THUMB = 26;
const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** `value` is a number, or [low, high] for a range with two thumbs. */
export default function Slider({ label, min, max, step = 1, value, onChange, format = String }) {
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const drag = useRef(null);
  const isRange = Array.isArray(value);
  const values = isRange ? value : [value];
  const travel = Math.max(1, width - THUMB);
  const offsetOf = (at) => Math.min(1, Math.max(0, (at - min) / (max - min))) * travel;
  const valueAt = (x) => min + ((x - THUMB / 2) / travel) * (max - min);
  const stepsTo = (at) => Math.round((at - min) / step);
  const names = isRange ? [t('common.lowest', { label }), t('common.highest', { label })] : [label];

  function move(thumb, wanted) {
    const snapped = Number((min + stepsTo(wanted) * step).toFixed(6));
    const next = Math.min(values[thumb + 1] ?? max, Math.max(values[thumb - 1] ?? min, snapped));
    if (next === values[thumb]) return;
    onChange(isRange ? values.map((old, index) => (index === thumb ? next : old)) : next);
  }

  const nudge = (thumb, steps) => steps && move(thumb, values[thumb] + steps * step);

  function grab({ nativeEvent: { pageX, locationX } }) {
    const wanted = valueAt(locationX);
    const thumb = isRange && wanted > (values[0] + values[1]) / 2 ? 1 : 0;
    drag.current = { thumb, left: pageX - locationX };
    move(thumb, wanted);
    // Keeps a native scroll view from taking the gesture over.
    return true;
  }

  const from = isRange ? offsetOf(values[0]) : 0;
  const filled = { left: from + THUMB / 2, width: offsetOf(values[values.length - 1]) - from };
  return (
    <View>
      <Row between>
        <AppText variant="label" tone="muted" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" numeric>
          {values.map((at) => format(at)).join(` ${t('common.to')} `)}
        </AppText>
      </Row>
      <View
        style={styles.area}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={({ nativeEvent }) =>
          move(drag.current.thumb, valueAt(nativeEvent.pageX - drag.current.left))
        }
      >
        <View style={styles.track} />
        <View style={[styles.filled, filled]} />
        {values.map((at, thumb) => (
          <View
            key={names[thumb]}
            accessible
            tabIndex={0}
            role="slider"
            aria-label={names[thumb]}
            // In steps, since a phone's screen reader takes whole numbers only.
            aria-valuemin={0}
            aria-valuemax={stepsTo(max)}
            aria-valuenow={stepsTo(at)}
            aria-valuetext={format(at)}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nudge(thumb, nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            onKeyDown={({ key }) => nudge(thumb, KEY_STEPS[key])}
            style={[styles.thumb, { left: offsetOf(at) }]}
          />
        ))}
      </View>
    </View>
  );
}

const bar = { borderRadius: 3, height: 6, pointerEvents: 'none' };

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  area: {
    cursor: 'pointer',
    touchAction: 'pan-y',
    height: sizes.touch,
    justifyContent: 'center',
    userSelect: 'none',
  },
  track: { ...bar, backgroundColor: colors.outline, marginHorizontal: THUMB / 2 },
  filled: { ...bar, backgroundColor: colors.violet, position: 'absolute' },
  thumb: {
    backgroundColor: colors.text,
    borderColor: colors.violet,
    borderRadius: THUMB / 2,
    borderWidth: 4,
    height: THUMB,
    pointerEvents: 'none',
    position: 'absolute',
    width: THUMB,
  },
});
