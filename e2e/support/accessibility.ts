import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { LARGE_FONT_SCALE, setDisplay, VIEWPORTS } from './displays';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These rules concern a web page and its keyboard, which the phone app does not have.
const WEB_ONLY_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
];
const MIN_TARGET_SIZE = 44;
const DISPLAYS = [
  ['phone-320', 'light'],
  ['tablet-landscape', 'dark'],
] as const;

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** Runs in the page. */
function findLayoutViolations(minTargetSize: number) {
  const findVisible = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const getLabel = (element: Element) =>
    element.ariaLabel ?? element.textContent;
  const scrollsHorizontally = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsHorizontally(element.parentElement));

  const smallTargets = findVisible(
    '[role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]',
  ).filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < minTargetSize;
  });
  const clippedTexts = findVisible('[dir=auto]:not(input)').filter(
    (element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        (left < -1 || right > innerWidth + 1) && !scrollsHorizontally(element)
      );
    },
  );
  return [
    ...smallTargets.map(
      (element) => `target under ${minTargetSize} points: ${getLabel(element)}`,
    ),
    ...clippedTexts.map(
      (element) => `text outside the viewport: ${getLabel(element)}`,
    ),
  ];
}

/**
 * Checks roles, labels, contrast, target sizes and clipping on a small phone and a tablet, and
 * the layout again with 200% text.
 */
export async function expectAccessible(page: Page, screenName: string) {
  for (const [viewportName, colorScheme] of DISPLAYS) {
    await setDisplay(page, VIEWPORTS[viewportName], colorScheme);
    const violations = [
      ...(await findAxeViolations(page)),
      ...(await page.evaluate(findLayoutViolations, MIN_TARGET_SIZE)),
    ];
    expect
      .soft(violations, `${screenName} at ${viewportName}, ${colorScheme}`)
      .toEqual([]);
  }
  await setDisplay(page, VIEWPORTS['phone-390'], 'light', LARGE_FONT_SCALE);
  expect
    .soft(
      await page.evaluate(findLayoutViolations, MIN_TARGET_SIZE),
      `${screenName} at phone-390, 200% text`,
    )
    .toEqual([]);
}
