import { View } from 'react-native';

export default function Stack({ gap = 12, style, ...props }) {
  return <View style={[{ gap }, style]} {...props} />;
}
