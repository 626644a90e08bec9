const SWIPE_DISTANCE = 120;
const STEP_COUNT = 12;

/** Drags a finger leftwards from the center of `locator`. Playwright's own touchscreen can only tap. */
async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (distance) => [{ x: x + width / 2 - distance, y: y + height / 2 }];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= STEP_COUNT; step++) {
    const touchPoints = getTouchPoints((SWIPE_DISTANCE * step) / STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

module.exports = { swipeLeft };
