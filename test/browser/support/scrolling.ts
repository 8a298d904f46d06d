import { expect } from "@playwright/test"

/** Scrolls the open screen down to something that a long list draws only once it is near. */
export async function scrollTo(target) {
  const { width, height } = target.page().viewportSize()
  await target.page().mouse.move(width / 2, height / 2)
  await expect(async () => {
    if ((await target.count()) === 0) await target.page().mouse.wheel(0, 500)
    await target.scrollIntoViewIfNeeded({ timeout: 500 })
  }).toPass({ intervals: [100], timeout: 60_000 })
}
