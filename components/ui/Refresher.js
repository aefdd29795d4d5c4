import { RefreshControl } from 'react-native';
import useRefresh from '../../hooks/useRefresh';
import { colors } from '../../styles/theme';

export default function Refresher({ onRefresh, ...props }) {
  const [refreshing, refresh] = useRefresh(onRefresh);
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      tintColor={colors.accent}
      {...props}
    />
  );
}
