/** Steps in the admin area. */
import { expect } from '@playwright/test';
import { pressButton } from './app';
import { getCanvas } from './map';
import { PLAN_PATH } from './office';

/** The size of the plan at `PLAN_PATH`. */
export const PLAN_SIZE = { widthM: 26, heightM: 38 };

/** Presses the button `source` and chooses `file`, a path or a Playwright file payload. */
export async function choosePlan(page, source, file = PLAN_PATH) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, source);
  await (await chooser).setFiles(file);
}

export async function openEditor(openApp, admin, floor, options) {
  const page = await openApp(admin, { path: `/admin/floors/${floor.id}`, ...options });
  await expect(getCanvas(page).getByTestId('plan-floor')).toBeVisible();
  return page;
}

export function selectTool(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function createRectangle(left, top, right, bottom) {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Matches a point within half a metre; a tap is exact only to the pixel. */
export function matchPoint({ x, y }) {
  return { x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) };
}
