import { expect, test } from './fixtures';

test('a day offline: start from a template, price it, plan 120 pieces, weigh, print', async ({
  page,
  device,
  t,
}) => {
  const getButton = (name) => page.getByRole('button', { name, exact: true });

  await test.step('start from a template', async () => {
    await device.signIn();
    await getButton(t('templates.title')).click();
    await page.getByTestId('template-card').filter({ hasText: 'Milk bread' }).click();
    await expect(page.getByText('Bread flour')).toBeVisible();
    await device.goOffline();
    await getButton(t('templates.add')).click();
  });

  await test.step('price the ingredients', async () => {
    await page.getByTestId('cost-card').getByRole('button').click();
    const lineCount = await page.getByTestId('recipe-line').count();
    for (let position = 1; position <= lineCount; position++) {
      await page.getByText(t('prices.progress', { position, total: lineCount })).waitFor();
      await page.getByLabel(t('prices.packPrice')).fill('6000');
      await getButton(t(position < lineCount ? 'prices.saveAndNext' : 'common.save')).click();
    }
    await expect(page.getByTestId('cost-changes')).toContainText('Milk bread +500');
  });

  await test.step('set the selling price', async () => {
    await page.getByTestId('selling-row').click();
    await page.getByLabel(t('selling.price')).fill('1000');
    await page.getByLabel(t('selling.packagingCost')).fill('50');
    await getButton(t('common.save')).click();
    await expect(page.getByTestId('selling-row')).toContainText('Margin 45.1%');
  });

  await test.step('plan 120 pieces for a mixer of 4 kg', async () => {
    await page.getByTestId('plan-row').click();
    await page.getByLabel(t('plan.pieceCount')).fill('120');
    await getButton(t('common.done')).click();
    await page.getByTestId('mixer-capacity').click();
    await page.getByLabel(t('plan.capacity.label')).fill('4');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('plan-batch')).toContainText(['40 pcs', '40 pcs', '40 pcs']);
  });

  await test.step('weigh the first batch', async () => {
    await page.getByTestId('plan-batch').first().click();
    await expect(page.getByRole('checkbox', { name: 'Bread flour, 1,666.7 g' })).toBeVisible();
    for (const line of await page.getByTestId('weighing-line').all()) await line.click();
    await getButton(t('weighing.finish')).click();
    await expect(page.getByTestId('plan-batch').first()).toContainText('weighed');
  });

  await test.step('print the plan after a restart', async () => {
    await page.reload();
    await getButton(t('print.title')).click();
    const popupEvent = page.waitForEvent('popup');
    await page.getByText(t('print.print'), { exact: true }).click();
    const printout = await popupEvent;

    await expect(printout.getByRole('heading', { name: 'Milk bread · 3 × 40 pcs' })).toBeVisible();
    await expect(printout.getByRole('row', { name: /Bread flour/ })).toContainText([
      '5,000.1 g',
      '1,666.7 g',
    ]);
    await expect(printout.locator('section:has(table)').last()).toHaveCSS('break-inside', 'avoid');
  });
});
