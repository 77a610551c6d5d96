import { useMe } from './useMe';
import { useToday } from './useToday';

/** Returns what is needed to word a reading's times and authors for the signed-in person. */
export const useReadingContext = () => {
  const { person, organisation } = useMe();
  return { today: useToday(), timezone: organisation.timezone, viewerId: person.id };
};
