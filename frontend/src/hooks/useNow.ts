import { useEffect, useState } from 'react';

import { useClockStore } from '../stores/clock';

/** The server's or hub's time in Unix milliseconds, renewed every `intervalMs`. */
export function useNow(intervalMs = 1000): number {
  const offsetMs = useClockStore((state) => state.offsetMs);
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return phoneTime + offsetMs;
}
