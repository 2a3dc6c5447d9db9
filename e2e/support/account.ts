import {expect, type Page} from '@playwright/test';
import type {Credentials} from '@tramline/domain';
import sharp from 'sharp';
import {fetchLastCode} from '../../dev/testing/mailbox';
import {getField, openApp, signIn, tapButton} from './app';
import {translate} from './translate';

const PORTRAIT_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 60 60">
    <rect width="60" height="60" fill="#D9683A"/>
    <ellipse cx="30" cy="64" rx="22" ry="21" fill="#F4F7F2"/>
    <ellipse cx="30" cy="27" rx="14" ry="16" fill="#3B2418"/>
    <ellipse cx="30" cy="30" rx="11" ry="13" fill="#E8B48C"/>
    <rect x="17" y="18" width="26" height="5" rx="2" fill="#D7F549"/>
  </svg>`;

export function drawPortrait() {
  return sharp(Buffer.from(PORTRAIT_SVG)).jpeg().toBuffer();
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, translate('profile.photo.sources.gallery')),
  ]);
  await fileChooser.setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
}

export async function openSettings(page: Page, credentials: Credentials) {
  await signIn(page, credentials);
  await tapButton(page, translate('settings.title'));
}

/** Opens the app, ends on the step that takes the code, and returns the code. */
export async function requestResetCode(page: Page, email: string) {
  await openApp(page);
  await tapButton(page, translate('auth.forgot.link'));
  await getField(page, translate('auth.email')).fill(email);
  await tapButton(page, translate('auth.forgot.send'));
  await expect(getField(page, translate('auth.reset.code'))).toBeFocused();
  return fetchLastCode(email);
}

export async function submitReset(page: Page, code: string, password: string) {
  await getField(page, translate('auth.reset.code')).fill(code);
  await getField(page, translate('auth.reset.password')).fill(password);
  await tapButton(page, translate('auth.reset.submit'));
}
