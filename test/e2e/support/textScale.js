/**
 * Multiplies the size of the text that is on screen now, as the phone's text size
 * setting does. Icons and avatars, which are aria-hidden, keep their size.
 */
export function scaleText(page, scale) {
  return page.evaluate(factor => {
    const measurements = [...document.querySelectorAll('[dir="auto"], input')]
      .filter(
        element => !element.closest('[aria-hidden="true"], [data-scaled]'),
      )
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
      element.dataset.scaled = '';
    }
  }, scale);
}
