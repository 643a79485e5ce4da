import { test as base, expect } from '@playwright/test';

/** Fails any test in which the page logs an error or requests another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL))
        errors.push(`External request: ${url}`);
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
