import { button } from './walk.js';

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const sheetOf = (page) => page.getByRole('dialog').last();

/** The cards of a list of actions, in the order of the page. */
export const actionCards = (page) =>
  page.getByRole('button', { name: / · .* (Due |Closed |days? overdue)/ });

export const historyOf = (page) => page.getByRole('list', { name: 'History' });

/** Presses one of an action's buttons, such as "Send back", writes its note, and confirms. */
export async function takeStep(page, name, text) {
  await button(page, name).click();
  if (text) await sheetOf(page).getByRole('textbox').fill(text);
  await button(sheetOf(page), name).click();
}

export async function comment(page, text) {
  await field(page, 'Add a comment').fill(text);
  await button(page, 'Post comment').click();
}

/** @returns {Promise<Buffer>} The file that pressing `control` downloads. */
export async function downloadFrom(control) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return Buffer.concat(await (await download.createReadStream()).toArray());
}
