/** The backend's store of receipts for keyed requests, in memory. */
export function createMemoryReceipts() {
  const receipts = new Map();
  return {
    add: async (id, receipt) => !receipts.has(id) && Boolean(receipts.set(id, receipt)),
    save: async (id, receipt) => receipts.set(id, receipt),
    remove: async (id) => receipts.delete(id),
    read: async (id) => receipts.get(id),
  };
}
