import { isUnfilled } from '../../rules/orders/conditions';
import OrderCard from './OrderCard';
import OrderProgress from './OrderProgress';

/** An order's card that, with a live `quote`, shows how near an unfilled one is. */
export default function OrderRow({ order, quote, ...card }) {
  const progress = isUnfilled(order) && quote && <OrderProgress order={order} quote={quote} />;
  return <OrderCard order={order} progress={progress} {...card} />;
}
