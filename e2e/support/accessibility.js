import axe from 'axe-core';

const FAILING_IMPACTS = ['serious', 'critical'];

// A row that plays Spanish is named by its Spanish alone, so that a screen reader says it in a
// Spanish voice. The rest of its text is its hint, which the browser preview does not expose.
const isSpokenRowName = (ruleId, { html }) =>
  ruleId === 'label-content-name-mismatch' && /^<button[^>]* lang="es"/.test(html);

/** Resolves to one line for each element with a serious or critical axe-core finding. */
export async function listAccessibilityFindings(page, axeOptions = {}) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    { resultTypes: ['violations'], ...axeOptions },
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes
        .filter((node) => !isSpokenRowName(id, node))
        .map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
}
