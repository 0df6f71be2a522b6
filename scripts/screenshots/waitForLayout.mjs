/**
 * Runs in the page. Lists, sliders and the chart take their size from onLayout,
 * which needs several rendered frames.
 */
export const waitForLayout = async () => {
  const FRAME_COUNT = 4;

  // The scenes' clock replaces requestAnimationFrame, but not ResizeObserver.
  const waitForFrame = () =>
    new Promise(resolve => {
      const observer = new ResizeObserver(() => {
        observer.disconnect();
        setTimeout(resolve, 10);
      });
      observer.observe(document.documentElement);
    });

  for (let index = 0; index < FRAME_COUNT; index += 1) {
    await waitForFrame();
  }
};
