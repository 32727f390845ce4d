import type { Page } from 'playwright';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=menuitem], [role=slider]';

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Loading axe costs more than running it, so a page keeps its copy.
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const violations = await page.evaluate(async () => {
    // Frames hold mail, and their sandbox keeps axe's script from running.
    const options = { iframes: false, resultTypes: ['violations'] };
    return (await window.axe.run(options)).violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (targets, minSize) =>
        targets.flatMap(target => {
          const { width, height } = target.getBoundingClientRect();
          const isSmall = Math.round(Math.min(width, height)) < minSize;
          return isSmall && !target.closest('[aria-hidden=true]')
            ? `target-size ${width}x${height}: ${target.ariaLabel ?? target.textContent}`
            : [];
        }),
      MIN_TARGET_SIZE,
    );
}

/** Serious and critical axe violations, and touch targets under 44 points. */
export async function listAccessibilityProblems(page: Page): Promise<string[]> {
  return [
    ...(await listSeriousViolations(page)),
    ...(await listSmallTargets(page)),
  ];
}
