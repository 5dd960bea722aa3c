import * as en from '../locales/en';
import * as fr from '../locales/fr';
import * as sw from '../locales/sw';

/** Maps each key path to the sorted names of its placeholders. A plural may spell out its count. */
function listPlaceholders(node, path = '') {
  if (typeof node === 'string') {
    const names = [...node.matchAll(/{{(\w+)/g)].map(([, name]) => name);
    return { [path]: [...new Set(names)].filter((name) => name !== 'count').sort() };
  }
  const children = Object.entries(node).map(([key, child]) =>
    listPlaceholders(child, `${path}.${key}`),
  );
  return Object.assign({}, ...children);
}

test.each([
  ['fr', fr],
  ['sw', sw],
])('%s has the same keys and placeholders as en', (language, resources) => {
  expect(listPlaceholders(resources)).toEqual(listPlaceholders(en));
});
