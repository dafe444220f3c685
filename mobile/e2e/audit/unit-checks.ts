/** Each function runs in the page, and returns one description per violation. */

/** Finds metric units and 24-hour times in texts and labels. Gear sizes (m², wetsuits) are exempt. */
export function findMetricViolations(): string[] {
  const pattern =
    /\d\s?(?:[kcm]?m|(?:kilo|centi|milli)?m[eè]tres?)(?![\p{L}²’])|^(?:k?m|mm(?:\/h)?)$|°C|\b\d?\d:\d\d(?![\d:]|\s?[ap]m|–\d?\d(?::\d\d)?\s[ap]m)|\d–\d+h\b/u;
  const texts = [...document.querySelectorAll('[dir=auto], svg text, [aria-label], [placeholder]')]
    // Settings offers every unit.
    .filter((element) => !element.closest('[data-testid=units-card]'))
    .flatMap((element) => [
      element.matches('[dir=auto]:not(textarea), text') ? element.textContent : null,
      ...['aria-label', 'aria-valuetext', 'placeholder'].map((name) => element.getAttribute(name)),
    ])
    // Removes zone offsets, such as GMT+5:30, and the thickness of a wetsuit.
    .map((text) => (text ?? '').replace(/GMT\S+|combinaison de [\d/]+\smillimètres/g, '').trim());
  return [...new Set(texts)]
    .filter((text) => pattern.test(text))
    .map((text) => `metric unit or 24-hour time: ${text}`);
}

/** Finds French compass points with an "O" in `fontFamily`, in which it reads as zero. */
export function findAmbiguousDirections(fontFamily: string): string[] {
  const pattern = /(?<![\p{L}])(?:O|O?[NS]O|NNO|SSO)(?![\p{L}])/u;
  return [...document.querySelectorAll('[dir=auto], [dir=auto] span, svg text, svg tspan')]
    .filter((element) => getComputedStyle(element).fontFamily.includes(fontFamily))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && pattern.test(node.textContent ?? ''))
    .map((node) => `direction in the display font: ${node.parentElement?.textContent}`);
}
