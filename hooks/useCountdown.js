import { useEffect, useState } from 'react';

/** Returns `[remainingSeconds, startCountdown]`. It stays correct after time in the background. */
export function useCountdown() {
  const [{ endTime, remainingSeconds }, setState] = useState({ endTime: 0, remainingSeconds: 0 });
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      const seconds = Math.round((endTime - Date.now()) / 1000);
      setState({ endTime, remainingSeconds: Math.max(0, seconds) });
    }, 1000);
    return () => clearInterval(timer);
  }, [endTime, isRunning]);

  function startCountdown(seconds) {
    setState({ endTime: Date.now() + seconds * 1000, remainingSeconds: seconds });
  }

  return [remainingSeconds, startCountdown];
}
