import type { Locator } from '@playwright/test';

/** Both taps land before the screen can answer the first. */
export async function tapTwice(target: Locator) {
  await target.click({ trial: true });
  await target.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

/** The second tap lands on the same spot just as the popup with this title begins to show. */
export async function tapTwiceInto(target: Locator, popupTitle: string) {
  await target.click({ trial: true });
  await target.evaluate(
    (element: HTMLElement, title) =>
      new Promise<void>(tapped => {
        const { x, y, width, height } = element.getBoundingClientRect();
        new MutationObserver((_, observer) => {
          const titles = [...document.querySelectorAll('[aria-modal] h1')];
          if (!titles.some(heading => heading.textContent === title)) return;
          observer.disconnect();
          document
            .elementFromPoint(x + width / 2, y + height / 2)
            .dispatchEvent(new MouseEvent('click', { bubbles: true }));
          tapped();
        }).observe(document.body, { subtree: true, childList: true });
        element.click();
      }),
    popupTitle,
  );
}
