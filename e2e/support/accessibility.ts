import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/constants/layout';

/** Describes each visible control that has no role, has no name, or is smaller than MIN_TOUCH_SIZE. */
export function findControlViolations(page: Page) {
  return page.evaluate(minSize => {
    const controls = [
      ...document.querySelectorAll<HTMLElement>('button, input, textarea, [tabindex="0"]'),
    ];
    return controls.flatMap(control => {
      const { width, height } = control.getBoundingClientRect();
      if (width * height === 0 || control.closest('[aria-hidden="true"]')) {
        return [];
      }
      const role = control.role ?? (control.tagName === 'DIV' ? undefined : control.tagName);
      const name = control.ariaLabel ?? control.innerText.trim();
      // A switch is the platform's own control, with its own touch target.
      const isTooSmall = role !== 'switch' && Math.round(Math.min(width, height)) < minSize;
      return !role || !name || isTooSmall
        ? [`role ${role}, name "${name}", ${width} × ${height}`]
        : [];
    });
  }, MIN_TOUCH_SIZE);
}

/**
 * Scales text as a phone's font size setting does; the browser has no such setting.
 * `maxFontSizeMultiplier` does not reach the DOM, so it is read from the React tree.
 */
export function applyFontScale(page: Page, fontScale: number) {
  return page.evaluate(scale => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir], [dir="auto"] span')];
    const sizes = elements.map(element => {
      let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
        fiber = fiber.return;
      }
      const factor = Math.min(scale, fiber?.memoizedProps.maxFontSizeMultiplier ?? 1);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `${parseFloat(fontSize) * factor}px`,
        lineHeight: `${parseFloat(lineHeight) * factor}px`,
      };
    });
    elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
  }, fontScale);
}
