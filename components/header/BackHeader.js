import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';

export default function BackHeader({ title, right }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { marginTop: top }]}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <AppText
        variant="heading"
        role="heading"
        align="center"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.right}>{right}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.sm },
  title: { flex: 1 },
  right: { minWidth: sizes.touch },
});
