/**
 * Runs in the page. Returns the texts and controls that cross the left or right edge of the
 * viewport or of an ancestor that clips them. Scrolling strips and ellipses are intended.
 */
export function listHorizontalOverflows() {
  const TOLERANCE = 1;

  function checkOverflows({ left, right }, element) {
    if (!element) return left < -TOLERANCE || right > window.innerWidth + TOLERANCE;
    const { overflowX, textOverflow } = getComputedStyle(element);
    if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
    const bounds = element.getBoundingClientRect();
    const isBoundary = overflowX === 'hidden' || element.matches('button, [tabindex="0"]');
    if (isBoundary && (left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE)) {
      return true;
    }
    return checkOverflows({ left, right }, element.parentElement);
  }

  function getTextBounds(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect();
  }

  const listShown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );

  return [
    ...listShown('[dir]').filter(
      (text) => text.textContent && checkOverflows(getTextBounds(text), text),
    ),
    ...listShown('button, input, [tabindex="0"]').filter((control) =>
      checkOverflows(control.getBoundingClientRect(), control.parentElement),
    ),
  ].map((element) => element.ariaLabel ?? element.textContent);
}
