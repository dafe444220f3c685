/** Each function runs in the page, and returns one description per violation. */
import type axeCore from 'axe-core';

/** The test injects it into the page. */
declare const axe: typeof axeCore;

/** Finds the serious and critical violations of axe's rules. */
export async function findAxeViolations(): Promise<string[]> {
  const { violations } = await axe.run({
    resultTypes: ['violations'],
    rules: {
      // Concerns a browser's keyboard. A phone's scroll view needs no focusable child.
      'scrollable-region-focusable': { enabled: false },
      // Slow, and its impact is only moderate.
      region: { enabled: false },
    },
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Finds controls that lack a role, a label or a target of `minSize` on both axes. */
export function findControlViolations(minSize: number): string[] {
  const roleSelector =
    'input, textarea, ' +
    ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider']
      .map((role) => `[role=${role}]`)
      .join();
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const controls = [...root.querySelectorAll<HTMLElement>(`${roleSelector}, [tabindex="0"]`)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    // The strip belongs to the dev entry.
    .filter((element) => element.ariaLabel !== 'Open the dev panel');

  return controls.flatMap((control) => {
    const label = (control.ariaLabel ?? control.innerText).trim();
    // A tap anywhere on an editable tile focuses its input.
    const target = control.closest<HTMLElement>('[data-testid=input-target]') ?? control;
    const { offsetWidth: width, offsetHeight: height } = target;
    return [
      !control.matches(roleSelector) && 'no role',
      !label && 'no label',
      (width < minSize || height < minSize) && `target is ${width} × ${height}`,
    ].flatMap((problem) =>
      problem ? `${problem}: ${label || control.outerHTML.slice(0, 120)}` : [],
    );
  });
}

/** Finds text that leaves the viewport or its own box, and tab labels that are truncated. */
export function findOverflowViolations(): string[] {
  const tolerance = 1;
  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    return (
      (overflowX === 'auto' && overflowY === 'hidden') ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto]:not(input, textarea)'),
  ].filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'));
  const violations = texts.flatMap((text) => {
    const { left, right } = text.getBoundingClientRect();
    const isOutsideViewport = left < -tolerance || right > innerWidth + tolerance;
    const mayTruncate =
      getComputedStyle(text).textOverflow === 'ellipsis' && !text.closest('[role=tab]');
    return [
      isOutsideViewport && !isInHorizontalScroller(text) && 'outside the viewport',
      text.scrollWidth > text.clientWidth + tolerance && !mayTruncate && 'wider than its box',
    ].flatMap((problem) => (problem ? `${problem}: ${text.innerText}` : []));
  });
  const { scrollWidth } = document.documentElement;
  return scrollWidth > innerWidth ? [...violations, `page is ${scrollWidth} wide`] : violations;
}
