import { toneOf } from '../../styles/theme';
import Sparkline from '../charts/Sparkline';

/** Today's path, from the previous close to the last price. */
export default function DaySparkline({ path = [], prevClose, last, ...size }) {
  return (
    <Sparkline values={[prevClose, ...path, last]} tone={toneOf(last - prevClose)} {...size} />
  );
}
