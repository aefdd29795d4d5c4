/** Resolves when a screen has its data: no spinner is left, and the fonts are in. */
export async function settled(page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForFunction(() => {
    const spinners = [...document.querySelectorAll('[role=progressbar]:not([aria-valuenow])')];
    return document.fonts.status === 'loaded' && !spinners.some((node) => node.checkVisibility());
  });
}

/** Goes to an address as the browser's history does, which is far quicker than loading the app again. */
export const followLink = (page, path) =>
  page.evaluate(async (address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, path);

/** Runs in the page. What sticks out sideways, and what is too small for a thumb, at a text size. */
export function findLayoutProblems(textScale = 1) {
  const describe = (node) => node.getAttribute('aria-label') ?? node.textContent.slice(0, 40);
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
  const scrollsSideways = (node) =>
    Boolean(node) &&
    (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));

  // As a phone's setting does: the text grows, and the boxes around it keep their rules.
  const texts = shown('[dir=auto], input');
  const enlarged = texts
    .filter((node) => !/material/i.test(node.style.fontFamily))
    .map((node) => [node, parseFloat(getComputedStyle(node).fontSize) * textScale])
    .map(([node, size]) => node.animate({ fontSize: `${size}px` }, { fill: 'forwards' }));

  const overflowing = texts.filter((node) => {
    const { left, right } = node.getBoundingClientRect();
    return (left < 0 || right > window.innerWidth) && !scrollsSideways(node);
  });
  const small = shown('button, [role=button], [role=tab]').filter(
    (node) => textScale === 1 && Math.min(node.offsetWidth, node.offsetHeight) < 44,
  );
  enlarged.forEach((change) => change.cancel());
  return [
    ...overflowing.map((node) => `sticks out: ${describe(node)}`),
    ...small.map((node) => `${node.offsetWidth}x${node.offsetHeight}: ${describe(node)}`),
  ];
}
