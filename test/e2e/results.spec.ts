import { expect, test } from './frame';
test.use({ backend: 'real' });
test('x', async ({ app, page }) => {
  console.log(await (await page.request.get('/api/health')).text());
});
