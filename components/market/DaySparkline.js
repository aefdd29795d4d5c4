import { toneOf } from '../../styles/theme';
import Sparkline from '../charts/Sparkline';

/** The recent path up to the last price, in the colour of the day's change. */
export default function DaySparkline({ prevClose, path = [prevClose], last, ...size }) {
  return <Sparkline values={[...path, last]} tone={toneOf(last - prevClose)} {...size} />;
}
