import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Screens below the top of the stack stay in the DOM, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** An option's accessible name starts with its title, and continues with its price or limits. */
export function getOption(page: Page, title: string) {
  return page.getByRole('radio', { name: new RegExp(`^${title}`) });
}

/** Returns a button whose accessible name is `label`, a comma and its current value. */
export function getPicker(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label},`) });
}

export function getTextField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}
