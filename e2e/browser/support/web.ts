/** Fills in the web side's sign-in page, which must be open. */
export async function signInOnWeb({ page, button }, { workspaceId, email, password }) {
  await page.getByLabel('Workspace ID').fill(workspaceId);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await button('Sign in').click();
  await button('Sign out').waitFor();
}

export async function chooseCsv({ page, button }, text) {
  await page
    .getByLabel('CSV file')
    .setInputFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await button('Preview').click();
}
