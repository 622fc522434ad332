import { useState } from 'react';

import { contradictingEntry } from '../advice/unusualWeight.js';
import useRecords from './useRecords.js';

/** Holds back a save, in `asking`, when its weight is far from the entries around it. */
export default function useWeightQuestion(cat, editedId) {
  const weights = useRecords('weight', cat.id);
  const [asking, setAsking] = useState();

  return {
    asking,
    askIfUnusual(entry, save) {
      const others = weights.filter(({ id }) => id !== editedId);
      const isAnswered = weights.some(({ id, kg }) => id === editedId && kg === entry.kg);
      const neighbour = !isAnswered && contradictingEntry(cat, entry, others);
      return neighbour ? setAsking({ entry, neighbour, save }) : save();
    },
    confirm() {
      setAsking(undefined);
      asking.save();
    },
    cancel: () => setAsking(undefined),
  };
}
