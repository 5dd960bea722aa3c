import { createLinking } from '../linking';

test.each([
  ['vouchline://checkout?status=succeeded', false],
  ['vouchline://requests/request-1', true],
])('the link %s navigates: %s', (url, isHandled) => {
  expect(createLinking('Tabs').filter(url)).toBe(isHandled);
});
