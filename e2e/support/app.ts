import {expect, type Page} from '@playwright/test';
import type {Credentials} from '@tramline/domain';
import {translate} from './translate';

type Name = string | RegExp;

/** A name that starts with `text`, for a control whose name goes on with other content. */
export function matchPrefix(text: string) {
  return new RegExp(`^${text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);
}

export function getButton(page: Page, name: Name) {
  return page.getByRole('button', {name, exact: true});
}

export function getField(page: Page, name: Name) {
  return page.getByRole('textbox', {name, exact: true});
}

/** Ignores the scenes below the current one and those of other tabs, which stay in the document. */
export function getText(page: Page, text: Name) {
  return page.getByText(text, {exact: true}).and(page.locator(':not([aria-hidden="true"] *)'));
}

export function tapButton(page: Page, name: Name) {
  return getButton(page, name).click();
}

export function tapOption(page: Page, name: Name) {
  return page.getByRole('radio', {name}).click();
}

export function tapTab(page: Page, name: Name) {
  return page.getByRole('tab', {name}).click();
}

export async function dismissSheet(page: Page) {
  await page.mouse.click(8, 8);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export function openApp(page: Page) {
  return page.goto(process.env.TRAMLINE_PREVIEW_URL);
}

export async function fillCredentials(page: Page, {email, password}: Credentials) {
  await getField(page, translate('auth.email')).fill(email);
  await getField(page, translate('auth.password')).fill(password);
}

export async function submitSignIn(page: Page, credentials: Credentials) {
  await openApp(page);
  await fillCredentials(page, credentials);
  await tapButton(page, translate('auth.signIn'));
}

/** Opens the app, and ends once Home has loaded. */
export async function signIn(page: Page, credentials: Credentials) {
  await submitSignIn(page, credentials);
  await expect(getButton(page, translate('tabs.addMatch'))).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** The app writes its cache a moment after it shows the data. */
export function waitUntilStored(page: Page, text: string) {
  return page.waitForFunction(`JSON.stringify(localStorage).includes('${text}')`);
}

/** The app's own files still load while offline, as they do on a phone. */
export async function setOnline(page: Page, isOnline: boolean) {
  await page.route(
    url => !url.pathname.startsWith('/api/'),
    async route => route.fulfill({response: await route.fetch()}),
  );
  await page.context().setOffline(!isOnline);
}

/** Makes the requests whose path matches fail as they do while the database is unavailable. */
export function failRequests(page: Page, path: RegExp) {
  return page.route(path, route =>
    route.fulfill({status: 503, json: {error: {code: 'service_unavailable'}}}),
  );
}

/** Leaves the requests whose path matches unanswered. */
export function stallRequests(page: Page, path: RegExp) {
  return page.route(path, () => {});
}
