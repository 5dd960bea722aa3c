import { drawImage } from '../images/drawImage.js';

test('keeps markup in a name as text', () => {
  const image = drawImage(`/files/id/${encodeURIComponent('<b>Ada & Co')}.svg`);

  expect(image).toContain('&#60;B&#62;ADA &#38; CO');
});

test('returns null for an unknown kind of file', () => {
  expect(drawImage('/files/invoice/1.svg')).toBeNull();
});
