import type { Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 12;

/** Drags from the centre of `target` by `distanceX`; a negative distance swipes to the left. */
export async function swipeElement(target: Locator, distanceX: number) {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`target ${target} has no bounding box`);
  }
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distanceX, box.y + box.height / 2, {
    steps: MOVE_STEP_COUNT,
  });
  await mouse.up();
}
