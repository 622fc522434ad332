import useApp from './useApp.js';
import useToast from './useToast.js';

/** A function that opens the dialler on the cat's vet, or undefined if it has no number. */
export default function useCallVet(cat) {
  const { device } = useApp().services;
  const toast = useToast();
  if (!cat?.vetPhone) return undefined;
  return () =>
    device
      .dial(cat.vetPhone)
      .catch(() => toast.show(`This device cannot make calls. Your vet is on ${cat.vetPhone}.`));
}
