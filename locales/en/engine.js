export default {
  errors: {
    tooManyPriceAlerts: 'You can have {{max}} price alerts at a time. Delete one first',
    priceAlertNotFound: 'This price alert has already gone off, or was deleted',
    marketStalled:
      'The market has not ticked for {{seconds}} seconds. Check that an engine is running',
    unavailable_databaseDown: 'The server cannot reach its database. Try again shortly.',
    unavailable_diskFull: 'The server’s disk is full. Tell whoever runs it.',
    unavailable_folderGone: 'The server’s data folder has been moved. Tell whoever runs it.',
  },
  notices: {
    priceAlert: 'Price alert: {{symbol}} is at {{price}}, with {{volume}} shares traded today',
  },
};
