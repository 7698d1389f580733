import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 3000;

/** Polls one of the in-memory server's `/dev` lists. */
export function useServerList(simulator, path) {
  const [items, setItems] = useState([]);

  useEffect(() => {
    async function loadItems() {
      const response = await simulator.serverClient.get(path).catch(() => null);
      if (response) setItems(response.data.items);
    }
    loadItems();
    const intervalId = setInterval(loadItems, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [simulator, path]);

  return items;
}
