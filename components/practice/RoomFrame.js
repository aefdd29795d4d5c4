import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SpotsContext } from '../../hooks/useInPractice';
import { useHeldClock } from '../../hooks/useRoomClock';
import { colors } from '../../styles/theme';
import ToastHost from '../ui/ToastHost';
import Coach from './Coach';
import Debrief from './Debrief';
import PausedFor from './PausedFor';
import RoomBar from './RoomBar';
import Score from './Score';

const NO_SPOTS = [];
// Nothing stays pushed behind the debrief, so that going back leaves the room.
const OVER = { id: 'over', screen: ['Home'] };

/** Goes to each step's screen as the step begins, but never away from an open ticket. */
function useGuidedScreens(step, onTicket, navigation) {
  const shown = useRef(null);
  const { id, screen } = step ?? OVER;
  useEffect(() => {
    if (onTicket || shown.current === id) return undefined;
    // A navigator drops what it is told while it is still mounting.
    const timer = setTimeout(() => {
      shown.current = id;
      if (screen) navigation.navigate(screen[0], screen[1], { pop: true });
    });
    return () => clearTimeout(timer);
  }, [id, screen, onTicket, navigation]);
}

/**
 * The bar, the coach and a gold edge, around the room's screens. The screens take them for more of
 * the status bar, and so keep clear of them, the keyboard's avoidance included.
 */
export default function RoomFrame({ sitting, screen, navigation, realAlerts, children, ...exits }) {
  const view = useSyncExternalStore(sitting.watch, sitting.view);
  const insets = useSafeAreaInsets();
  const [top, setTop] = useState(insets.top);
  const roomInsets = useMemo(() => ({ ...insets, top }), [insets, top]);
  const onTicket = screen === 'OrderTicket';
  const { step, stop, result } = view;
  useHeldClock(sitting, onTicket);
  useGuidedScreens(step, onTicket, navigation);

  return (
    <View style={styles.fill}>
      <View style={styles.top} onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}>
        <RoomBar top={insets.top} {...{ sitting, view }} {...exits} />
        {step && stop && !onTicket ? <PausedFor stop={stop} onGoOn={sitting.play} /> : null}
        {step && (!stop || onTicket) && sitting.plan.texts ? (
          <Coach {...{ sitting, step, onTicket, navigation }} />
        ) : null}
        {step && !stop && !onTicket && sitting.plan.mood ? <Score score={view.score} /> : null}
        {!onTicket && realAlerts}
      </View>
      <SafeAreaInsetsContext value={roomInsets}>
        <SpotsContext value={step?.spots ?? NO_SPOTS}>
          {result ? <Debrief plan={sitting.plan} result={result} {...exits} /> : children}
        </SpotsContext>
        <ToastHost />
      </SafeAreaInsetsContext>
      <View style={styles.edge} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { left: 0, position: 'absolute', right: 0, top: 0, zIndex: 1 },
  edge: {
    borderColor: colors.gold,
    borderWidth: 2,
    inset: 0,
    pointerEvents: 'none',
    position: 'absolute',
    zIndex: 2,
  },
});
