import { View } from 'react-native';
import Spot from '../practice/Spot';

/** Names one of the ticket's controls, for a lesson to point at and a test to find. */
export default function Control({ name, children }) {
  return (
    <Spot name={`ticket-${name}`}>
      <View testID={`ticket-${name}`}>{children}</View>
    </Spot>
  );
}
