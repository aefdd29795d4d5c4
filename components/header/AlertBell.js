import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAlertFeed from '../../hooks/useAlertFeed';
import { colors, sizes } from '../../styles/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

export default function AlertBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unread } = useAlertFeed();
  return (
    <Touchable
      label={unread > 0 ? t('shell.alertsUnread', { unread }) : t('shell.alerts')}
      testID="alert-bell"
      style={styles.bell}
      onPress={() => navigation.navigate('Alerts')}
    >
      <Icon name="bell" tone="selected" />
      {unread > 0 && (
        <View style={styles.count}>
          <AppText variant="tiny" allowFontScaling={false} align="center">
            {unread > 99 ? '99+' : unread}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bell: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: sizes.touch / 2,
    height: sizes.touch,
    justifyContent: 'center',
    width: sizes.touch,
  },
  count: {
    backgroundColor: colors.downFill,
    borderColor: colors.text,
    borderRadius: 10,
    borderWidth: 1.5,
    minWidth: 20,
    paddingHorizontal: 4,
    position: 'absolute',
    right: -4,
    top: -4,
  },
});
