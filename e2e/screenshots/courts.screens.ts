import {test} from '@playwright/test';
import {TEST_LOGIN} from '../../dev/seed/logins';
import {createMiddayGroup, createTestReservation} from '../../dev/testing/courtFixtures';
import {createTestGroup} from '../../dev/testing/groupFixtures';
import {createTestUser} from '../../dev/testing/testUser';
import {getButton, matchPrefix, tapButton, tapOption} from '../support/app';
import {getFreeSlot, openAgenda, waitForSheetToClose} from '../support/courts';
import {captureScreen} from '../support/screenshots';
import {translate} from '../support/translate';

async function openManageRow(page, titleKey: string) {
  await tapButton(page, matchPrefix(translate('groupAdmin.title')));
  await tapButton(page, matchPrefix(translate(titleKey)));
}

test('courts', async ({page}) => {
  await openAgenda(page, TEST_LOGIN);
  await openManageRow(page, 'courts.title');
  await captureScreen(page, 'courts');
  await tapButton(page, /^Court 1/);
  await captureScreen(page, 'court-detail');
  await tapButton(page, translate('courts.deactivateCourt'));
  await getButton(page, translate('courts.deactivate')).waitFor();
  await captureScreen(page, 'court-deactivate');
  await tapButton(page, translate('courts.keepActive'));
  await waitForSheetToClose(page);
  await getButton(page, /^Junior lesson/)
    .last()
    .click();
  await captureScreen(page, 'block-detail');
  await tapButton(page, translate('common.back'));
  await tapButton(page, translate('courts.editCourt'));
  await captureScreen(page, 'court-form');
});

test('the first court', async ({page}) => {
  const admin = await createTestUser();
  await createTestGroup(admin);
  await openAgenda(page, admin);
  await captureScreen(page, 'agenda-empty');
  await openManageRow(page, 'courts.title');
  await captureScreen(page, 'courts-empty');
  await tapButton(page, translate('courts.addCourt'));
  await tapButton(page, matchPrefix(`${translate('courts.closes')},`));
  await captureScreen(page, 'court-form-time');
  await tapOption(page, '06:00');
  await waitForSheetToClose(page);
  await tapButton(page, translate('courts.saveCourt'));
  await captureScreen(page, 'court-form-invalid');
});

test('a deactivated court', async ({page}) => {
  const {admin, court} = await createMiddayGroup();
  await admin.patch(`/courts/${court.id}`, {active: false});
  await openAgenda(page, admin);
  await openManageRow(page, 'courts.title');
  await tapButton(page, /^Court 1/);
  await captureScreen(page, 'court-detail-deactivated');
});

test('a block', async ({page}) => {
  const {admin, member, court, today} = await createMiddayGroup();
  await createTestReservation(member, court, `${today} 18:00-19:30`, {playerIds: [admin.id]});
  await createTestReservation(admin, court, `${today} 20:00-21:00`);
  await openAgenda(page, admin);
  await getFreeSlot(page, '14:00').click();
  await tapButton(page, translate('agenda.blockInstead'));
  await tapButton(page, translate('courts.reasons.rain'));
  await captureScreen(page, 'block-form');
  await tapButton(page, translate('courts.blockCourt'));
  await getButton(page, translate('courts.cancelAndBlock')).waitFor();
  await captureScreen(page, 'block-conflicts');
});

test('booking rules', async ({page}) => {
  await openAgenda(page, TEST_LOGIN);
  await openManageRow(page, 'courts.rules.title');
  await page.getByRole('switch').click();
  await captureScreen(page, 'booking-rules');
});
