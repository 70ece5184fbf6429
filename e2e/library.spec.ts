import { expect, test } from './support/test';

test('acceptance 1: a first launch leads to the empty Library', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: /^Creator/ }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByText('No journeys yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New journey' })).toHaveCount(
    1,
  );
});
