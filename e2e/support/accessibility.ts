import type { Page } from '@playwright/test';

import { TOUCH_TARGET_SIZE } from '@/theme/spacing';
import { getContrastRatio, MINIMUM_CONTRAST_RATIO, type Rgb } from '@test/contrast';

const CONTROL_SELECTOR =
  '[role=button], [role=radio], [role=tab], [role=switch], [role=checkbox], [role=link], [role=slider], input, textarea';
const MINIMUM_FONT_SIZE = 12;
/** Allows for rounding and for a control that is still scaled by its press feedback. */
const SIZE_TOLERANCE = 1;

/** Runs in the page. */
function measureControls(elements: Element[]) {
  return elements
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .map((element) => {
      const { width, height } = element.getBoundingClientRect();
      return {
        label: element.getAttribute('aria-label'),
        text: element.textContent,
        width,
        height,
      };
    });
}

/** Runs in the page. The background is that of the nearest opaque ancestor. */
function measureTexts(elements: Element[]) {
  const parseColor = (color: string) => (color.match(/[\d.]+/g) ?? []).map(Number);
  const findAncestor = (
    element: Element | null,
    matches: (style: CSSStyleDeclaration) => boolean,
  ): Element | null =>
    !element || matches(getComputedStyle(element))
      ? element
      : findAncestor(element.parentElement, matches);

  return elements
    .filter((element) => element.checkVisibility() && element.textContent.trim() !== '')
    .map((element) => {
      const style = getComputedStyle(element);
      const backdrop = findAncestor(
        element,
        ({ backgroundColor }) => parseColor(backgroundColor).length === 3,
      );
      const clipper = findAncestor(
        element.parentElement,
        ({ overflowX }) => overflowX !== 'visible',
      );
      const range = document.createRange();
      range.selectNodeContents(element);
      const textBox = range.getBoundingClientRect();
      const clipBox = clipper?.getBoundingClientRect() ?? textBox;
      const isShortenedOrScrollable =
        style.overflowX !== 'visible' ||
        (clipper && getComputedStyle(clipper).overflowX === 'auto');
      return {
        text: element.textContent,
        fontSize: parseFloat(style.fontSize),
        color: parseColor(style.color),
        backgroundColor: parseColor(getComputedStyle(backdrop ?? element).backgroundColor),
        clippedWidth: isShortenedOrScrollable
          ? 0
          : Math.max(clipBox.left - textBox.left, textBox.right - clipBox.right),
      };
    });
}

function convertToRgb([red = 0, green = 0, blue = 0]: number[]): Rgb {
  return [red, green, blue];
}

/** Returns a sentence for each unlabelled or small control, and each faint, small or clipped text. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const problems: string[] = [];
  for (const { label, text, width, height } of await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(measureControls)) {
    if (!label) {
      problems.push(`The control "${text}" has no label`);
    }
    if (Math.min(width, height) < TOUCH_TARGET_SIZE - SIZE_TOLERANCE) {
      problems.push(`The control "${label}" is ${Math.round(width)} × ${Math.round(height)}`);
    }
  }
  for (const { text, fontSize, color, backgroundColor, clippedWidth } of await page
    .locator('[dir=auto]:not(input, textarea)')
    .evaluateAll(measureTexts)) {
    const contrastRatio = getContrastRatio(convertToRgb(color), convertToRgb(backgroundColor));
    if (contrastRatio < MINIMUM_CONTRAST_RATIO) {
      problems.push(`The text "${text}" has a contrast of ${contrastRatio.toFixed(2)}`);
    }
    if (fontSize < MINIMUM_FONT_SIZE) {
      problems.push(`The text "${text}" has a font size of ${fontSize}`);
    }
    if (clippedWidth > SIZE_TOLERANCE) {
      problems.push(`The text "${text}" is clipped by ${Math.round(clippedWidth)} points`);
    }
  }
  return problems;
}
