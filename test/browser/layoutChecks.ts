// These functions run in the page.

/**
 * Doubles the text size the way a phone does. A browser has no font scale, so the limits
 * are read from the React props of each text element.
 */
export function doubleTextSize() {
  function getMaxScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey].return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return 2;
  }

  // react-native-web marks each outermost text and each input with dir="auto".
  const selector = ':is([dir="auto"], [dir="auto"] span):not([data-scaled])';
  for (const element of document.querySelectorAll<HTMLElement>(`#root ${selector}`)) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getMaxScale(element);
    element.style.fontSize = `${Number.parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${Number.parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}

/** Lists text that leaves its container or overlaps other text, and cut amounts. */
export function findLayoutDefects(): string[] {
  const TOLERANCE_PX = 2;
  const defects: string[] = [];

  function getTextRect(element: HTMLElement): DOMRect {
    if (getComputedStyle(element).overflowX === 'hidden')
      return element.getBoundingClientRect();
    const { x, y, width, height } = element.getBoundingClientRect();
    return new DOMRect(x, y, Math.max(width, element.scrollWidth), height);
  }

  /** Text can only collide with text that scrolls with it. */
  function findScrollLayer(element: HTMLElement): HTMLElement | null {
    const parent = element.parentElement;
    if (!parent || parent.role === 'tablist' || parent.role === 'status') return parent;
    return /auto|scroll/.test(getComputedStyle(parent).overflow)
      ? parent
      : findScrollLayer(parent);
  }

  const texts = [
    ...document.querySelectorAll<HTMLElement>(
      '#root [dir="auto"]:not(input, textarea, [aria-hidden="true"] *)'
    ),
  ]
    .filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) && element.textContent
    )
    .map((element) => ({
      element,
      rect: getTextRect(element),
      layer: findScrollLayer(element),
    }));

  if (texts.length === 0) throw new Error('The selector matched no text');

  for (const [index, { element, rect, layer }] of texts.entries()) {
    const text = element.textContent;
    const parentRect = element.parentElement.getBoundingClientRect();
    const scrollsSideways = layer && getComputedStyle(layer).overflowX === 'auto';
    const rightLimit = scrollsSideways
      ? parentRect.right
      : Math.min(parentRect.right, innerWidth);
    if (
      rect.right > rightLimit + TOLERANCE_PX ||
      rect.left < parentRect.left - TOLERANCE_PX
    ) {
      defects.push(`Overflows: ${text}`);
    }
    if (
      /^−?[₩$]\d/.test(text) &&
      element.scrollWidth > element.clientWidth + TOLERANCE_PX
    ) {
      defects.push(`Cut: ${text}`);
    }
    for (const other of texts
      .slice(index + 1)
      .filter((candidate) => candidate.layer === layer)) {
      const overlapX =
        Math.min(rect.right, other.rect.right) - Math.max(rect.left, other.rect.left);
      const overlapY =
        Math.min(rect.bottom, other.rect.bottom) - Math.max(rect.top, other.rect.top);
      if (Math.min(overlapX, overlapY) > TOLERANCE_PX)
        defects.push(`Overlap: ${text} / ${other.element.textContent}`);
    }
  }
  return defects;
}
