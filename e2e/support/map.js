/**
 * Steps on the floor plan. A resource's position comes from the API and is located through the
 * rendered plan; its state is read from the SVG path that has a pin at that position.
 */
import { expect } from '@playwright/test';
import { createClient } from './server';

const PIN_STATES = ['free', 'booked', 'outOfService', 'neutral'];
const POSITION_TOLERANCE = 1.5;
/** In 3D, rooms and equipment stand on a stem of up to this many points. */
const MAX_STEM_HEIGHT = 22;
const MAX_FAULT_DISTANCE = 20;
const REST_DURATION = 250;
const DOUBLE_TAP_DELAY = 260;
const HOLD_DURATION = 450;
const PINCH_RADIUS = 45;
const PINCH_STEP_COUNT = 10;

export function getCanvas(page) {
  return page.getByTestId('plan-canvas').filter({ visible: true }).last();
}

async function createPageClient(page) {
  const [url, token] = await page.evaluate(() =>
    ['apiUrl', 'token'].map((key) => localStorage.getItem(`floorspot.dev.${key}`)),
  );
  return createClient(url, token);
}

/** Returns the position of the resource `name` as fractions of its floor's width and height. */
async function fetchPlanFraction(page, name) {
  const client = await createPageClient(page);
  const { items } = await client.get(`/resources?q=${encodeURIComponent(name)}`);
  const resource = items.find((item) => item.name === name);
  if (!resource) throw new Error(`No resource is named "${name}"`);
  return getPlanFraction(resource, await client.get(`/floors/${resource.floorId}`));
}

function getPlanFraction(point, floor) {
  return { x: point.x / floor.widthM, y: point.y / floor.heightM };
}

/** Returns the page coordinates of `fraction`, through all transforms of the rendered plan. */
function locateOnPlan(page, fraction) {
  return getCanvas(page)
    .getByTestId('plan-floor')
    .evaluate((floorElement, { x, y }) => {
      const probe = floorElement.appendChild(document.createElement('div'));
      probe.style.cssText = `position: absolute; left: ${x * 100}%; top: ${y * 100}%`;
      const { left, top } = probe.getBoundingClientRect();
      probe.remove();
      return { x: left, y: top };
    }, fraction);
}

/** Waits until the camera rests, then returns the page coordinates of `fraction`. */
async function locateAtRest(page, fraction) {
  let point = await locateOnPlan(page, fraction);
  await expect(async () => {
    const previousPoint = point;
    await page.waitForTimeout(REST_DURATION);
    point = await locateOnPlan(page, fraction);
    expect(point).toEqual(previousPoint);
  }).toPass({ timeout: 15_000, intervals: [0] });
  return point;
}

/** Returns the page coordinates of every shape in the paths with `testId`. */
function readShapeCentres(page, testId) {
  return getCanvas(page)
    .getByTestId(testId)
    .evaluateAll((paths) =>
      paths.flatMap((path) => {
        // A redraw can remove a path between the locator's lookup and this callback.
        if (!path.isConnected) return [];
        const bounds = path.ownerSVGElement.getBoundingClientRect();
        const viewBox = path.ownerSVGElement.viewBox.baseVal;
        const scale = bounds.width / viewBox.width;
        return [...path.getAttribute('d').matchAll(/M(\S+) (-?[\d.]+)/g)].map(([, x, y]) => ({
          x: bounds.left + (x - viewBox.x) * scale,
          y: bounds.top + (y - viewBox.y) * scale,
        }));
      }),
    );
}

function isPinAt(centre, groundPoint) {
  const stemHeight = groundPoint.y - centre.y;
  const isAbove = stemHeight > -POSITION_TOLERANCE && stemHeight < MAX_STEM_HEIGHT;
  return isAbove && Math.abs(centre.x - groundPoint.x) < POSITION_TOLERANCE;
}

/** Returns the `{x, y, state}` of the pin drawn at `fraction`, or undefined. */
async function readPin(page, fraction) {
  const groundPoint = await locateOnPlan(page, fraction);
  const pins = [];
  for (const state of PIN_STATES) {
    const centres = await readShapeCentres(page, `pins-${state}`);
    pins.push(...centres.map((centre) => ({ ...centre, state })));
  }
  return pins.filter((pin) => isPinAt(pin, groundPoint)).sort((a, b) => b.y - a.y)[0];
}

/** True when nothing, such as a sheet or a button, covers the plan at `point`. */
function isUncovered(page, point) {
  return getCanvas(page).evaluate(
    (canvas, { x, y }) => canvas.querySelector('[role=img]') === document.elementFromPoint(x, y),
    point,
  );
}

async function isSelected(page, fraction) {
  const [ring] = await readShapeCentres(page, 'selection-ring');
  return Boolean(ring) && isPinAt(ring, await locateOnPlan(page, fraction));
}

/** Returns the page coordinates of the resource `name` once the camera rests. */
export async function locateResource(page, name) {
  return locateAtRest(page, await fetchPlanFraction(page, name));
}

/** Taps the pin of the resource `name` once, whatever that does at the current zoom. */
export async function tapPinOnce(page, name) {
  const fraction = await fetchPlanFraction(page, name);
  await locateAtRest(page, fraction);
  let pin;
  await expect(async () => {
    pin = await readPin(page, fraction);
    expect(pin && (await isUncovered(page, pin)), `the pin of ${name} is visible`).toBe(true);
  }).toPass({ timeout: 15_000 });
  await page.mouse.click(pin.x, pin.y);
  await page.waitForTimeout(DOUBLE_TAP_DELAY);
}

/** Selects the resource `name`. Where pins are dense, that takes a first tap to zoom in. */
export async function tapPin(page, name) {
  const fraction = await fetchPlanFraction(page, name);
  await tapPinOnce(page, name);
  await locateAtRest(page, fraction);
  if (!(await isSelected(page, fraction))) await tapPinOnce(page, name);
}

/** `state` is `free`, `booked`, `outOfService`, `neutral`, or undefined for no pin. */
export async function expectPinState(page, name, state) {
  const fraction = await fetchPlanFraction(page, name);
  const readState = async () => (await readPin(page, fraction))?.state;
  await expect.poll(readState, { message: `the state of ${name}'s pin` }).toBe(state);
}

export async function expectFaultMarker(page, name, isShown = true) {
  const fraction = await fetchPlanFraction(page, name);
  async function hasMarker() {
    const pin = await readPin(page, fraction);
    const markers = await readShapeCentres(page, 'fault-markers');
    const isBeside = ({ x, y }) =>
      x > pin.x && y < pin.y && Math.hypot(x - pin.x, y - pin.y) < MAX_FAULT_DISTANCE;
    return pin && markers.some(isBeside);
  }
  await expect.poll(hasMarker, { message: `${name} has a fault marker` }).toBe(isShown);
}

/** Expects the resource `name` to be highlighted, horizontally centred and not covered. */
export async function expectCentredOn(page, name) {
  const fraction = await fetchPlanFraction(page, name);
  await expect(async () => {
    const point = await locateAtRest(page, fraction);
    expect(point.x).toBeCloseTo(page.viewportSize().width / 2, 0);
    expect(await isSelected(page, fraction)).toBe(true);
    expect(await isUncovered(page, point)).toBe(true);
  }).toPass({ timeout: 15_000 });
}

/** `view` is `2D` or `3D`. */
export async function selectMapView(page, view) {
  await page.getByRole('radio', { name: view }).click();
  await expect(getCanvas(page).getByTestId('walls-slab')).toHaveCount(view === '3D' ? 1 : 0);
  await locateAtRest(page, { x: 0, y: 0 });
}

/** Taps `point`, in metres, on the plan of `floor` (`{widthM, heightM}`). */
export async function tapPlan(page, floor, point) {
  const { x, y } = await locateAtRest(page, getPlanFraction(point, floor));
  await page.mouse.click(x, y);
}

/** Drags between two points in metres; with `isHeld`, after a long press. */
export async function dragOnPlan(page, floor, from, to, { isHeld = false } = {}) {
  const start = await locateAtRest(page, getPlanFraction(from, floor));
  const end = await locateOnPlan(page, getPlanFraction(to, floor));
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  if (isHeld) await page.waitForTimeout(HOLD_DURATION);
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await page.mouse.up();
}

/** Opens the floor picker and chooses the floor `name`. */
export async function selectFloor(page, name) {
  await page.getByTestId('floor-title').click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await expect(page.getByTestId('floor-title')).toContainText(name);
}

/** Spreads two fingers around the middle of the plan until their distance has grown by `factor`. */
export async function pinchPlan(page, factor) {
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset) => ({ x: x + width / 2 + offset, y: y + height / 2 })),
    });

  // The first two moves only activate the gesture.
  await sendTouch('touchStart', [-10, 10]);
  await sendTouch('touchMove', [-15, 15]);
  for (let step = 0; step <= PINCH_STEP_COUNT; step += 1) {
    const radius = PINCH_RADIUS * factor ** (step / PINCH_STEP_COUNT);
    await sendTouch('touchMove', [-radius, radius]);
  }
  await sendTouch('touchEnd', []);
  await locateAtRest(page, { x: 0, y: 0 });
}

/** Returns the texts of the labels that are ellipsised, leave the screen or overlap another. */
export function findDefectiveLabels(page) {
  return getCanvas(page)
    .getByTestId('plan-label')
    .evaluateAll((labels) => {
      const boxes = labels.map((label) => label.getBoundingClientRect());
      const doOverlap = (a, b) =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5;
      return labels
        .filter((label, index) => {
          const box = boxes[index];
          const isClipped = box.left < 0 || box.right > window.innerWidth;
          const hasCollision = boxes.some((other) => other !== box && doOverlap(box, other));
          return isClipped || hasCollision || label.scrollWidth > label.clientWidth;
        })
        .map((label) => label.textContent);
    });
}
