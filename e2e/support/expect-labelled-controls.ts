import { expect, type Page } from '@playwright/test';

/** Asserts that every visible, focusable element has a role and an accessible name. */
export async function expectLabelledControls(page: Page) {
  const controls = page
    .locator('button, input, textarea, [tabindex="0"]')
    .filter({ visible: true });
  const unlabelledControls = await controls.evaluateAll((elements) =>
    elements
      .filter((element) => {
        const hasRole = element.hasAttribute('role') || element.matches('button, input, textarea');
        const name = element.getAttribute('aria-label') ?? element.textContent;
        return !hasRole || name.trim() === '';
      })
      .map((element) => (element.cloneNode() as Element).outerHTML),
  );
  expect.soft(unlabelledControls).toEqual([]);
}
