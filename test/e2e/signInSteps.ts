export async function requestCode(page, t, phone) {
  await page.getByLabel(t('auth.welcome.phoneLabel')).fill(phone);
  await page.getByRole('button', { name: t('auth.welcome.sendCode') }).click();
  await page.getByLabel(t('auth.code.label')).waitFor();
}

export async function enterCode(page, t, code) {
  const response = page.waitForResponse(/\/auth\/verify$/);
  await page.getByLabel(t('auth.code.label')).fill(code);
  await response;
}

/** Enters `count` different codes, none of which is `correctCode`. */
export async function enterWrongCodes(page, t, correctCode, count) {
  for (let offset = 1; offset <= count; offset += 1) {
    await enterCode(page, t, String((Number(correctCode) + offset) % 1_000_000).padStart(6, '0'));
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  }
}
