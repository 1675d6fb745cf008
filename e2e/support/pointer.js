const MOVE_STEP_COUNT = 20;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses at `from`, holds for `holdMs`, and releases at `to`. */
export async function dragPointer({ page, waitUntilIdle }, { from, to, holdMs = 0 }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  // A timer of the page fires after the app's shorter long-press timers, however busy the CPU is.
  await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), holdMs);
  await page.mouse.move(to.x, to.y, { steps: MOVE_STEP_COUNT });
  await waitUntilIdle();
  await page.mouse.up();
}
