const SCROLL_TIMEOUT_MS = 60000;

/** Scrolls the list labelled `label` until `isDone()` resolves true. */
export const scrollListUntil = async (app, label, isDone) => {
  const deadline = Date.now() + SCROLL_TIMEOUT_MS;
  await app.getByLabel(label).hover();
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(
        `scroll timeout: label=${label} timeoutMs=${SCROLL_TIMEOUT_MS}`,
      );
    }
    await app.page.mouse.wheel(0, 1500);
    await app.page.waitForTimeout(100);
  }
};

/** Resolves once all of `locator` is inside the visible part of its scroll view. */
export const waitUntilInView = locator =>
  locator.evaluate(
    (element, timeoutMs) =>
      new Promise((resolve, reject) => {
        new IntersectionObserver(
          entries => entries.at(-1).intersectionRatio > 0.99 && resolve(),
          {threshold: [0.995]},
        ).observe(element);
        setTimeout(
          () => reject(new Error(`not in view: timeoutMs=${timeoutMs}`)),
          timeoutMs,
        );
      }),
    SCROLL_TIMEOUT_MS,
  );
