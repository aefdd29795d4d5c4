import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useFeedNotifications from '../hooks/useFeedNotifications';
import useFeedPolling from '../hooks/useFeedPolling';
import useLiveUpdates from '../hooks/useLiveUpdates';
import useUnsentLessons from '../hooks/useUnsentLessons';
import { colors } from '../styles/theme';
import { linking } from './linking';
import { PUSHED, TABS } from './screens';
import ScreenStack from './ScreenStack';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } };

/** What keeps running on every screen, in the practice room too. It re-renders nothing. */
function Background() {
  useFeedPolling();
  useFeedNotifications();
  useLiveUpdates();
  useUnsentLessons();
  return null;
}

export default function SignedInApp() {
  const { t } = useTranslation();
  const isAdmin = useSelector((state) => state.session.profile?.role === 'admin');
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('shell.brand') }}
    >
      <ScreenStack
        tabs={TABS}
        pushed={PUSHED.filter(({ admin }) => isAdmin || !admin)}
        background={<Background />}
      />
    </NavigationContainer>
  );
}
