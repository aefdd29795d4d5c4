import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../styles/theme';
import AppText from '../components/ui/AppText';
import Icon from '../components/ui/Icon';
import Touchable from '../components/ui/Touchable';
import { TABS } from './screens';

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      testID="tab-bar"
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}
    >
      {state.routes.map(({ name }, index) => {
        const { icon } = TABS.find((tab) => tab.name === name);
        const current = index === state.index;
        const tone = current ? 'text' : 'dim';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={current}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={icon} size={25} tone={tone} />
            <AppText variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {t(`tabs.${name}`)}
            </AppText>
            <View style={[styles.underline, current && styles.lit]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.bar,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  tab: {
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    minWidth: 56,
    paddingBottom: 2,
    paddingTop: 10,
  },
  underline: { borderRadius: 2, height: 3, width: 32 },
  lit: { backgroundColor: colors.text },
});
