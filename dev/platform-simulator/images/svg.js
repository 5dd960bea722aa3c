import { createHash } from 'node:crypto';

function escapeXml(text) {
  return text.replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns the same option for the same `seed`, so a path always gives the same image. */
export function selectOption(options, seed) {
  return options[createHash('sha256').update(seed).digest().readUInt32BE() % options.length];
}

export function drawText(text, { x, y, size, fill = '#26282a', weight = 400 }) {
  const font = `font-family="Helvetica, Arial, sans-serif" font-size="${size}" font-weight="${weight}"`;
  return `<text x="${x}" y="${y}" fill="${fill}" ${font}>${escapeXml(text)}</text>`;
}

export function drawDocument(width, height, content) {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`;
}
