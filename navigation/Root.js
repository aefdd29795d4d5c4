import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useCanDraw from '../hooks/useCanDraw';
import FirstProfileScreen from '../screens/FirstProfileScreen';
import SignInScreen from '../screens/SignInScreen';
import { restoreSession } from '../store/sessionActions';
import { colors, sizes } from '../styles/theme';
import Loading from '../components/ui/Loading';
import ToastHost from '../components/ui/ToastHost';
import ScreenBoundary from './ScreenBoundary';
import SignedInApp from './SignedInApp';
import usePreloadedScreens from './usePreloadedScreens';

function Stage() {
  const ready = useSelector(({ session }) => session.ready);
  const signedIn = useSelector(({ session }) => Boolean(session.token));
  const hasProfile = useSelector(({ session }) => Boolean(session.profile));
  usePreloadedScreens(ready);
  if (!ready) return <Loading />;
  if (!signedIn) return <SignInScreen />;
  return hasProfile ? <SignedInApp /> : <FirstProfileScreen />;
}

export default function Root() {
  const dispatch = useDispatch();
  const canDraw = useCanDraw();

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  useEffect(() => {
    if (canDraw) SplashScreen.hideAsync();
  }, [canDraw]);

  return (
    <View style={styles.page}>
      <View role="main" style={styles.column}>
        <ScreenBoundary>{canDraw && <Stage />}</ScreenBoundary>
        <ToastHost />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', backgroundColor: colors.ground, flex: 1 },
  column: { flex: 1, maxWidth: sizes.column, overflow: 'hidden', width: '100%' },
});
