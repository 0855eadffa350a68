import {expect} from './test';

/** Longer than the long press of the preview's menu. */
const LONG_PRESS_DURATION_MS = 700;

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

function selectMenuItem(page, name) {
  return page.getByRole('menuitem', {name, exact: true}).click();
}

export async function selectMenuAction(page, buttonName, actionName) {
  await getButton(page, buttonName).click();
  await selectMenuItem(page, actionName);
}

export async function selectRowAction(row, actionName) {
  await row.click({delay: LONG_PRESS_DURATION_MS});
  await selectMenuItem(row.page(), actionName);
}

export async function openSidebarLink(page, name) {
  await getButton(page, 'Open sidebar').click();
  await getButton(page.getByTestId('sidebar'), name).click();
  await expect(page.getByTestId('sidebar')).toBeHidden();
}

/** Drags the pointer horizontally from the centre of locator. */
export async function swipeBy(locator, distance) {
  const {mouse} = locator.page();
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, {steps: 10});
  await mouse.up();
}
