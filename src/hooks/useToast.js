import useApp from './useApp.js';

/** Shows one short message at the foot of whichever screen is in front. */
export default function useToast() {
  return useApp().toasts;
}
