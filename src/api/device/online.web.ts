import { create } from 'zustand';

// In Chromium, NetInfo follows changes of the connection's type, and misses going offline and back.
export const useOnline = create<boolean>(() => navigator.onLine);

for (const type of ['online', 'offline'])
  window.addEventListener(type, () => useOnline.setState(navigator.onLine, true));
