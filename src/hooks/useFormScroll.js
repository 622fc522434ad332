import { useCallback, useEffect, useMemo, useRef } from 'react';

/**
 * Controls a form's scroll position, and resets it when `pageIndex` changes. Attach `scrollViewRef`
 * to the ScrollView and `contentRef` to the view that contains the fields.
 */
export default function useFormScroll({ pageIndex, submitCount }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const handledSubmitCount = useRef(0);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [pageIndex]);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y, animated: false }),
    );
  }, []);

  // Field effects run in tree order, so the first call after a submit is the topmost error.
  const scrollToFirstError = useCallback(
    (view) => {
      if (handledSubmitCount.current === submitCount) return;
      handledSubmitCount.current = submitCount;
      scrollToView(view);
    },
    [scrollToView, submitCount],
  );

  const scrollActions = useMemo(
    () => ({ scrollToView, scrollToFirstError }),
    [scrollToView, scrollToFirstError],
  );
  return { scrollViewRef, contentRef, scrollActions };
}
