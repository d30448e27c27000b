// A finger reports positions on its way; Gesture Handler skips the one that leaves a view.
const MOVE_STEPS = [0.25, 0.5, 0.75, 0.99, 1];

/** Returns the point at the fractions `x` and `y` of the element's box. */
export async function getPoint(locator, { x = 0.5, y = 0.5 } = {}) {
  const box = await locator.boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

/** Real touches with several fingers, which Playwright's own touchscreen lacks. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const touchesById = new Map();
  const dispatchTouches = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  /** Moves a finger that is down to `point`, in one event. */
  function setTouchPoint(id, point) {
    touchesById.set(id, { id, ...point });
    return dispatchTouches('touchMove', [...touchesById.values()]);
  }

  return {
    setTouchPoint,

    /** Puts one finger on each point, in a single event, and returns their ids. */
    async press(...points) {
      const firstId = Math.max(0, ...touchesById.keys()) + 1;
      const ids = points.map((_, index) => firstId + index);
      ids.forEach((id, index) => touchesById.set(id, { id, ...points[index] }));
      await dispatchTouches('touchStart', [...touchesById.values()]);
      return ids;
    },

    async move(id, point) {
      const start = touchesById.get(id);
      for (const progress of MOVE_STEPS) {
        const x = start.x + progress * (point.x - start.x);
        const y = start.y + progress * (point.y - start.y);
        await setTouchPoint(id, { x, y });
      }
    },

    async release(...ids) {
      const touches = ids.map((id) => touchesById.get(id));
      ids.forEach((id) => touchesById.delete(id));
      await dispatchTouches('touchEnd', touches);
    },
  };
}
