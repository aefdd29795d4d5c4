export default {
  errors: {
    numberMissing: 'Enter a number',
    numberUnreadable: 'Use digits only, such as 1,000 or 35.50',
    numberComma:
      'The comma is unclear: use a point for decimals (35.50), a comma for thousands (3,550)',
    numberNegative: 'Enter the number without a minus sign',
    numberNotWhole: 'Enter a whole number',
    numberTooPrecise: 'Use at most two decimals',
    numberTooLarge: 'That number is too large',
  },
};
