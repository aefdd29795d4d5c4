import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../ui/IconButton';

export default function PriceAlertButton({ symbol }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-plus-outline"
      label={t('alerting.new')}
      onPress={() => navigation.navigate('NewPriceAlert', { symbol })}
    />
  );
}
