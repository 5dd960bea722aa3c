import { drawDocument, selectOption } from './svg.js';

const SKIN_COLORS = [
  { base: '#8d5a3b', shadow: '#74472d' },
  { base: '#75472e', shadow: '#5e3723' },
  { base: '#a06b45', shadow: '#865636' },
  { base: '#643c28', shadow: '#4f2e1e' },
];
const SHIRT_COLORS = ['#1f6b63', '#b4552f', '#2f4a7a', '#c9932c', '#6b3a5b'];
const WALL_COLORS = ['#d9e4dc', '#ecdcc6', '#d5dfea', '#e8d6cf'];
const HAIR_SHAPES = [
  '<path d="M92 165c-10-70 22-100 58-100s68 30 58 100z"/>',
  '<circle cx="150" cy="130" r="76"/>',
  '<rect x="90" y="58" width="120" height="110" rx="42"/>',
];

/** Draws head and shoulders in a 300 × 360 box. */
export function drawPortrait(name) {
  const skin = selectOption(SKIN_COLORS, `skin:${name}`);
  return `
    <g fill="#1d1613">${selectOption(HAIR_SHAPES, `hair:${name}`)}</g>
    <path d="M20 360c0-70 40-92 104-104h52c64 12 104 34 104 104z" fill="${selectOption(SHIRT_COLORS, `shirt:${name}`)}"/>
    <path d="M124 210h52v48c-8 34-44 34-52 0z" fill="${skin.shadow}"/>
    <ellipse cx="94" cy="170" rx="10" ry="15" fill="${skin.shadow}"/>
    <ellipse cx="206" cy="170" rx="10" ry="15" fill="${skin.shadow}"/>
    <path d="M96 150c0-36 14-48 54-48s54 12 54 48c0 56-20 88-54 88s-54-32-54-88z" fill="${skin.base}"/>
    <g fill="#f7f2ea"><ellipse cx="127" cy="162" rx="10" ry="6"/><ellipse cx="173" cy="162" rx="10" ry="6"/></g>
    <g fill="#1d1613"><circle cx="127" cy="162" r="5"/><circle cx="173" cy="162" r="5"/></g>
    <g fill="none" stroke-linecap="round" stroke-width="4">
      <path d="M115 148q12-7 24-2M161 146q12-5 24 2" stroke="#1d1613"/>
      <path d="M139 188q11 8 22 0" stroke="${skin.shadow}"/>
      <path d="M132 207q18 12 36 0" stroke="#3d2018"/>
    </g>`;
}

export function drawSelfie({ name }) {
  return drawDocument(
    720,
    720,
    `<rect width="720" height="720" fill="${selectOption(WALL_COLORS, `wall:${name}`)}"/>
    <path d="M520 60h200v300H520z" fill="#ffffff" opacity="0.45"/>
    <path d="M620 60v300M520 210h200" stroke="#ffffff" stroke-width="8"/>
    <g transform="translate(45 -36) scale(2.1)">${drawPortrait(name)}</g>`,
  );
}
