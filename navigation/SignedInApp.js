import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useFeedNotifications from '../hooks/useFeedNotifications';
import useFeedPolling from '../hooks/useFeedPolling';
import useLiveUpdates from '../hooks/useLiveUpdates';
import { colors } from '../styles/theme';
import { linking } from './linking';
import { loadedScreens } from './loadedScreens';
import ScreenBoundary from './ScreenBoundary';
import { PUSHED, TABS } from './screens';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();
const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } };
const screenLayout = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

// Without a bounded card, a list on the web would mount every row.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A tab's name works from any screen: `navigate('Market')` closes what was pushed over the tabs. */
const reachTabsFromAnywhere = (router) => ({
  getStateForAction(state, action, options) {
    const { name, params } = action.payload ?? {};
    const toTab = action.type === 'NAVIGATE' && TABS.some((tab) => tab.name === name);
    const throughTabs = {
      type: 'POP_TO',
      payload: { name: 'Tabs', params: { screen: name, params } },
    };
    return router.getStateForAction(state, toTab ? throughTabs : action, options);
  },
});

function Tabs() {
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="history"
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={loadedScreens[name].Component} />
      ))}
    </Tab.Navigator>
  );
}

/** What keeps running on every screen. Apart from the navigator, so that it re-renders nothing. */
function Background() {
  useFeedPolling();
  useFeedNotifications();
  useLiveUpdates();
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
      <Background />
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={screenLayout}
        UNSTABLE_router={reachTabsFromAnywhere}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {PUSHED.filter(({ admin }) => isAdmin || !admin).map(({ name }) => (
          <Stack.Screen key={name} name={name} component={loadedScreens[name].Component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
