// The ledger writes past Mongoose, so MongoDB itself must refuse a bad amount. A field of one of
// these types becomes a rule in its collection's validator (database/validators.js).

/** Satang or shares: a whole number, which NaN and the infinities are not. */
export const whole = { type: Number, whole: true };

/** The same, and never below zero. */
export const unsigned = { ...whole, min: 0 };

export const required = (type) => ({ ...type, required: true });
