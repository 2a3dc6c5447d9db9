import {expect, test} from '@playwright/test';
import {createPendingMatch, parseSets} from '../dev/testing/matchFixtures';
import {getButton, getField, getText, signIn, tapButton} from './support/app';
import {pickScores} from './support/matches';

test('two players settle a score through a dispute, an edit and a confirmation', async ({
  page,
  browser,
}) => {
  const {author, opponent, path} = await createPendingMatch();
  await signIn(page, opponent);
  await tapButton(page, /^1 result to confirm/);
  await tapButton(page, 'Dispute');
  await getField(page, 'Reason (optional)').fill('Set 2 was 7–5');
  await tapButton(page, 'Dispute result');
  await expect(getText(page, 'Disputed')).toBeVisible();

  const authorPage = await browser.newPage();
  await signIn(authorPage, author);
  await tapButton(authorPage, /^Notifications/);
  await tapButton(authorPage, /Tom Berg disputed/);
  await expect(authorPage.getByRole('alert')).toContainText('Set 2 was 7–5');
  await tapButton(authorPage, 'Correct the result');
  await getField(authorPage, 'Set 2, your games').click();
  await pickScores(authorPage, '7–5');
  await tapButton(authorPage, 'Save match');
  await expect(getText(authorPage, 'Pending')).toBeVisible();
  await authorPage.close();

  await page.reload();
  await tapButton(page, /^1 result to confirm/);
  await expect(
    page.getByLabel('Tom Berg lost to Ana Ribeiro 4–6, 5–7', {exact: true}),
  ).toBeVisible();
  await tapButton(page, 'Confirm');

  await expect(getText(page, 'Confirmed')).toBeVisible();
  expect((await author.get(path)).body).toMatchObject({
    status: 'confirmed',
    sets: parseSets('6-4 7-5'),
  });
});

test('confirming a score that has since been edited shows the new score', async ({page}) => {
  const {author, opponent, request, path} = await createPendingMatch();
  await signIn(page, opponent);
  await Promise.all([page.waitForResponse(`**${path}`), tapButton(page, /^1 result to confirm/)]);
  await author.put(path, {...request, version: 2, sets: parseSets('6-0 6-0')});

  await tapButton(page, 'Confirm');

  await expect(
    page.getByLabel('Tom Berg lost to Ana Ribeiro 0–6, 0–6', {exact: true}),
  ).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeEnabled();
});
