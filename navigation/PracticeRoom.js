// The practice room is the app's own screens again, on a second store whose requests and prices
// come from the simulator. docs/stand-in.md has the whole design.

import { use, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider, useDispatch } from 'react-redux';
import RealAlerts from '../components/practice/RealAlerts';
import RoomFrame from '../components/practice/RoomFrame';
import SheetMark from '../components/practice/SheetMark';
import EmptyState from '../components/ui/EmptyState';
import Loading from '../components/ui/Loading';
import Screen from '../components/ui/Screen';
import useAlertFeed from '../hooks/useAlertFeed';
import { SheetMarkContext } from '../hooks/useInPractice';
import useIsLive from '../hooks/useIsLive';
import useKeptFresh from '../hooks/useKeptFresh';
import useLiveUpdates from '../hooks/useLiveUpdates';
import useRoomClock, { useHeldClock } from '../hooks/useRoomClock';
import useSitting from '../hooks/useSitting';
import NotInPracticeScreen from '../screens/NotInPracticeScreen';
import { loadPracticeKit } from '../services/practiceKit';
import { useGetAlertFeedQuery } from '../store/alertsApi';
import { api } from '../store/api';
import { forgetFinishedLesson, forgetRoom } from '../store/savedRooms';
import { ROOM_PUSHED, ROOM_TABS } from './roomScreens';
import ScreenStack from './ScreenStack';

function RoomBackground() {
  useLiveUpdates();
  useKeptFresh(useGetAlertFeedQuery(), true);
  return null;
}

/** A strip for what has reached the real feed since the room was entered, or null. */
function useRealAlerts(navigation) {
  const { loaded, unreadIds } = useAlertFeed();
  const [known, setKnown] = useState(null);
  if (loaded && !known) setKnown(unreadIds);
  const count = unreadIds.filter((id) => known && !known.includes(id)).length;
  return count === 0 ? null : (
    <RealAlerts
      count={count}
      onOpen={() => navigation.navigate('Alerts')}
      onDismiss={() => setKnown(unreadIds)}
    />
  );
}

function Room({ sitting, store, navigation }) {
  const dispatch = useDispatch();
  const realAlerts = useRealAlerts(navigation);
  const sheetMark = useMemo(() => <SheetMark sitting={sitting} />, [sitting]);
  useRoomClock(sitting);
  useHeldClock(sitting, !useIsLive());
  // Its cache's timers would keep the whole world in memory.
  useEffect(() => () => store.dispatch(api.util.resetApiState()), [store]);

  function swapTo(room, forget) {
    sitting.close();
    dispatch(forget(room));
    navigation.replace('PracticeRoom', { room });
  }

  const layout = ({ state, navigation: inside, children }) => (
    <RoomFrame
      {...{ sitting, realAlerts }}
      screen={state.routes[state.index].name}
      navigation={inside}
      onLeave={() => navigation.popTo('Practice')}
      onGoLive={() => navigation.navigate('Market')}
      onRestart={() => swapTo(sitting.plan.id, forgetRoom)}
      onOpenRoom={(room) => swapTo(room, forgetFinishedLesson)}
    >
      {children}
    </RoomFrame>
  );

  return (
    <Provider store={store}>
      <SheetMarkContext value={sheetMark}>
        <RoomBackground />
        <ScreenStack
          tabs={ROOM_TABS.filter(({ name }) => name !== 'Masters' || sitting.plan.bots)}
          pushed={ROOM_PUSHED}
          fallback={NotInPracticeScreen}
          layout={layout}
        />
      </SheetMarkContext>
    </Provider>
  );
}

function OpeningRoom({ kit, plan, navigation }) {
  const { t } = useTranslation();
  const opened = useSitting(kit, plan);
  if (opened) return <Room {...opened} navigation={navigation} />;
  return (
    <Screen title={t('practice.title')}>
      <Loading />
    </Screen>
  );
}

export default function PracticeRoom({ route, navigation }) {
  const kit = use(loadPracticeKit());
  const { t } = useTranslation();
  const { room } = route.params;
  const plan = useMemo(() => kit.planOf(room), [kit, room]);
  if (plan) return <OpeningRoom key={room} {...{ kit, plan, navigation }} />;
  return (
    <Screen title={t('practice.title')}>
      <EmptyState
        icon="magnify"
        title={t('practice.codeWrong')}
        action={t('practice.chooseAnother')}
        onAction={() => navigation.popTo('Practice')}
      />
    </Screen>
  );
}
