import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message) {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announceMessage(message);
  }, [screenReader, message]);
}
