import { View } from 'react-native';

export default function Row({ gap = 8, between, wrap, align = 'center', style, ...props }) {
  const layout = {
    alignItems: align,
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap,
    justifyContent: between ? 'space-between' : 'flex-start',
  };
  return <View style={[layout, style]} {...props} />;
}
