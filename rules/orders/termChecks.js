// Checks of an order's own terms. Each throws a Refusal that names the field.

import { bahtText } from '../money.js';
import { Refusal } from '../refusal.js';
import { priceBand } from '../tickTable.js';

export function refuse(code, field, params) {
  throw new Refusal(code, { field, params });
}

export function checkLimitPrice({ limitPrice }, quote) {
  if (limitPrice == null) refuse('limitPriceRequired', 'limitPrice');
  const { floor, ceiling } = priceBand(quote.prevClose);
  if (limitPrice < floor || limitPrice > ceiling) {
    refuse('limitOutsideBand', 'limitPrice', {
      floor: bahtText(floor),
      ceiling: bahtText(ceiling),
    });
  }
}

export function checkConditions({ condPriceOp, condPrice, condVolumeMin, condJoin }) {
  const [hasPrice, hasVolume] = [condPrice != null, condVolumeMin != null];
  if (!hasPrice && !hasVolume) refuse('conditionRequired', 'condPrice');
  if (!hasPrice && condPriceOp != null) refuse('condPriceRequired', 'condPrice');
  if (hasPrice && condPriceOp == null) refuse('condPriceOpRequired', 'condPriceOp');
  if (hasVolume && !(condVolumeMin > 0)) refuse('volumeNotPositive', 'condVolumeMin');
  if (hasPrice && hasVolume && condJoin == null) refuse('condJoinRequired', 'condJoin');
}
