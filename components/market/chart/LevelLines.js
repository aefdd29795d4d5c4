import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../../hooks/useFormat';
import { toBaht } from '../../../rules/money';
import { tickSizeAt } from '../../../rules/tickTable';
import { colorOf, colors, sizes } from '../../../styles/theme';
import AppText from '../../ui/AppText';
import Icon from '../../ui/Icon';
import { spreadLabels } from './chartLayout';
import { clamp } from './viewport';

const DRAG_SLOP = 4;
const LABEL_HEIGHT = 18;
const REACH = (sizes.touch - LABEL_HEIGHT) / 2;

function nearestTick(baht) {
  const size = tickSizeAt(baht * 100);
  return toBaht(Math.round((baht * 100) / size) * size);
}

const Tag = memo(function Tag({ name, price, tone, arrow, movable }) {
  const format = useFormat();
  return (
    <View testID="chart-level" style={styles.tag}>
      {movable && <Icon name="unfold-more-horizontal" size={14} tone={tone} />}
      <AppText numeric variant="tiny" tone={tone} maxFontSizeMultiplier={1.2}>
        {`${name} ${format.price(price)}${arrow}`}
      </AppText>
    </View>
  );
});

/** A level that lies off the chart keeps its label at the edge, with an arrow. */
function Level({ level, layout: { y, floor, right }, above, below, onMove }) {
  const [dragged, setDragged] = useState(null);
  const grabbedAt = useRef(0);
  const { name, tone, order } = level;
  const price = dragged ?? level.price;
  const arrow = (y(price) < -1 && ' ↑') || (y(price) > floor + 1 && ' ↓') || '';
  const movable = Boolean(order && onMove);

  const dragging = movable && {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      grabbedAt.current = nativeEvent.pageY;
      // Keeps a native scroll view from taking the gesture over.
      return true;
    },
    onResponderMove({ nativeEvent }) {
      const travel = nativeEvent.pageY - grabbedAt.current;
      if (dragged === null && Math.abs(travel) < DRAG_SLOP) return;
      const wanted = y.invert(clamp(clamp(level.y, 0, floor) + travel, 0, floor));
      setDragged(nearestTick(wanted));
    },
    onResponderRelease() {
      setDragged(null);
      if (price !== level.price) onMove({ ...level, to: price });
    },
    onResponderTerminate: () => setDragged(null),
  };

  const top = dragged === null ? level.labelY : clamp(y(price), 0, floor) - LABEL_HEIGHT / 2;
  return (
    <>
      {!arrow && (
        <View style={[styles.line, { borderColor: colorOf(tone), top: y(price), width: right }]} />
      )}
      <View
        style={[
          styles.handle,
          movable ? styles.movable : styles.fixed,
          { paddingTop: above, paddingBottom: below, top: top - above },
        ]}
        {...dragging}
      >
        <Tag {...{ name, price, tone, arrow, movable }} />
      </View>
    </>
  );
}

/** The previous close, the user's cost and their orders. An order's label drags it. */
export default function LevelLines({ levels, layout, onMove }) {
  const placed = spreadLabels(
    levels.map((level) => ({ ...level, y: layout.y(level.price) })),
    layout.floor + LABEL_HEIGHT,
    LABEL_HEIGHT,
  );
  // A label can be grabbed from a thumb's width around it, short of halfway to the next order's.
  const reachOf = (level, others) =>
    Math.min(
      REACH,
      ...others
        .filter(({ order }) => order)
        .map(({ labelY }) => (Math.abs(labelY - level.labelY) - LABEL_HEIGHT) / 2),
    );
  return placed.map((level, place) => (
    <Level
      key={level.id}
      above={reachOf(level, placed.slice(0, place))}
      below={reachOf(level, placed.slice(place + 1))}
      {...{ level, layout, onMove }}
    />
  ));
}

const styles = StyleSheet.create({
  // iOS dashes only a border that is the same on all four sides.
  line: {
    borderStyle: 'dashed',
    borderWidth: 0.5,
    opacity: 0.7,
    pointerEvents: 'none',
    position: 'absolute',
  },
  handle: { position: 'absolute' },
  movable: { cursor: 'pointer', touchAction: 'none' },
  fixed: { pointerEvents: 'none' },
  tag: {
    alignItems: 'center',
    backgroundColor: colors.raised,
    borderRadius: 4,
    flexDirection: 'row',
    height: LABEL_HEIGHT,
    paddingHorizontal: 4,
  },
});
