import { expect } from '@playwright/test';

import { figure } from './days.js';
import { button, field, openScreen, signIn } from './steps.js';

export const request = (page, reason) => figure(page, `Request: ${reason}`);

export async function sendRequest(page, reason) {
  await field(page, 'Reason').fill(reason);
  await button(page, 'Send request').click();
  await expect(request(page, reason)).toBeVisible();
}

export async function sendMessage(page, words) {
  await button(page, 'Ask for a fix').click();
  await expect(button(page, /^Send/)).toBeHidden();
  await button(page, 'Write a message instead').click();
  await field(page, 'Message').fill(words);
  await button(page, 'Send message').click();
  await expect(request(page, words)).toContainText('The hours stay unchanged');
}

export async function reviewOn(newPhone, owner) {
  const office = await newPhone();
  await signIn(office, owner);
  await openScreen(office, 'Needs review');
  return office;
}
