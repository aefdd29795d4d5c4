import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { loadedScreens } from './loadedScreens';
import ScreenBoundary from './ScreenBoundary';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();
const screenLayout = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

// Without a bounded card, a list on the web would mount every row.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A tab's name works from any screen: `navigate('Market')` closes what was pushed over the tabs. */
function redirected(action, { tabs, pushed, fallback }) {
  if (action.type !== 'NAVIGATE') return action;
  const { name, params } = action.payload;
  const isAmong = (screens) => screens.some((screen) => screen.name === name);
  if (isAmong(tabs)) {
    return { type: 'POP_TO', payload: { name: 'Tabs', params: { screen: name, params } } };
  }
  // Only a screen's own actions have a source. A link's are left to the navigator above.
  const isStray = fallback && action.source && !isAmong(pushed);
  return isStray ? { type: 'NAVIGATE', payload: { name: 'Elsewhere' } } : action;
}

/**
 * Tabs and the screens that are pushed over them. With a `fallback` screen, none of them
 * can open a screen outside this stack. `background` stays mounted beside the tabs.
 */
export default function ScreenStack({ layout, background, ...screens }) {
  const router = (plain) => ({
    getStateForAction: (state, action, options) =>
      plain.getStateForAction(state, redirected(action, screens), options),
  });
  return (
    <Stack.Navigator
      layout={layout}
      screenOptions={STACK_OPTIONS}
      screenLayout={screenLayout}
      UNSTABLE_router={router}
    >
      <Stack.Screen name="Tabs">
        {() => (
          <>
            {background}
            <Tab.Navigator
              initialRouteName="Home"
              backBehavior="history"
              detachInactiveScreens
              screenOptions={{ headerShown: false }}
              screenLayout={screenLayout}
              tabBar={(props) => <TabBar {...props} />}
            >
              {screens.tabs.map(({ name }) => (
                <Tab.Screen key={name} name={name} component={loadedScreens[name].Component} />
              ))}
            </Tab.Navigator>
          </>
        )}
      </Stack.Screen>
      {screens.pushed.map(({ name }) => (
        <Stack.Screen key={name} name={name} component={loadedScreens[name].Component} />
      ))}
      {screens.fallback ? <Stack.Screen name="Elsewhere" component={screens.fallback} /> : null}
    </Stack.Navigator>
  );
}
