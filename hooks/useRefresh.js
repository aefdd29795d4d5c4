import { useState } from 'react';

/** [refreshing, refresh] for a pull to refresh. Background polls never show the spinner. */
export default function useRefresh(onRefresh) {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  }
  return [refreshing, refresh];
}
