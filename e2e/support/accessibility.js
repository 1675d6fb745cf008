import axe from 'axe-core';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Resolves to one line for each element with a serious or critical axe-core finding. */
export async function listAccessibilityFindings(page, axeOptions = {}) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    { resultTypes: ['violations'], ...axeOptions },
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
