/** Scales all text as a phone's text-size setting does. Icons, as on a phone, keep their size. */
export function scaleText(page, scale) {
  return page.addInitScript((factor) => {
    function enlarge() {
      const fresh = [
        ...document.querySelectorAll(':is([dir="auto"], [dir="auto"] *):not([data-scaled])'),
      ];
      const sizes = fresh.map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
      for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
        element.dataset.scaled = '';
        if (fontFamily.includes('material')) continue;
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }
    new MutationObserver(enlarge).observe(document, { childList: true, subtree: true });
  }, scale);
}

/** The visible text that runs past the screen's sides, or out of a box that clips it. */
export function findCutOffText(page) {
  return page.evaluate(() => {
    function isCutOff(node) {
      const range = new Range();
      range.selectNodeContents(node);
      const text = range.getBoundingClientRect();
      // A space at the end of a wrapped line hangs over the edge, and hides nothing.
      const slack = parseFloat(getComputedStyle(node.parentElement).fontSize) * 0.3;
      for (let box = node.parentElement, isScrolled = false; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        const { left, right, top, bottom } = box.getBoundingClientRect();
        if (overflowX !== 'visible' && (text.left < left - slack || text.right > right + slack))
          return true;
        isScrolled ||= overflowY === 'auto';
        if (
          !isScrolled &&
          overflowY === 'hidden' &&
          (text.top < top - slack || text.bottom > bottom + slack)
        )
          return true;
      }
      return false;
    }

    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const found = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const isShown =
        node.data.trim() &&
        node.parentElement.checkVisibility() &&
        !node.parentElement.closest('[aria-hidden="true"], textarea');
      if (isShown && isCutOff(node)) found.push(node.data);
    }
    return found;
  });
}
