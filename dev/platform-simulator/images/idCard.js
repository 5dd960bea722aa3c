import { drawPortrait } from './portrait.js';
import { drawDocument, drawText } from './svg.js';

const MAX_NAME_WIDTH = 430;

const CARD_STYLES = {
  national_id: { title: 'NATIONAL IDENTITY CARD', color: '#1b4f46', tint: '#e6f0ea' },
  passport: { title: 'PASSPORT', color: '#27406b', tint: '#e6ebf4' },
  driver_licence: { title: 'DRIVER’S LICENCE', color: '#96462a', tint: '#f8ede2' },
};

function drawField(label, value, y, size = 30) {
  return (
    drawText(label, { x: 350, y, size: 16, fill: '#5a5852' }) +
    drawText(value, { x: 350, y: y + 36, size, weight: 700 })
  );
}

function drawSecurityPattern(color) {
  const waves = Array.from({ length: 12 }, (_, index) => {
    return `<path d="M40 ${190 + index * 26}q100-${20 + index * 3} 200 0t200 0t200 0t200 0"/>`;
  });
  return `<g fill="none" stroke="${color}" opacity="0.1">${waves.join('')}</g>`;
}

export function drawIdCard({ name, idType, dob = '1994-06-12' }) {
  const { title, color, tint } = CARD_STYLES[idType] ?? CARD_STYLES.national_id;
  const nameSize = Math.min(30, Math.floor(MAX_NAME_WIDTH / (name.length * 0.66)));
  return drawDocument(
    880,
    600,
    `<rect width="880" height="600" fill="#cdbfa8"/>
    <rect x="44" y="50" width="800" height="516" rx="30" fill="#000000" opacity="0.15"/>
    <rect x="40" y="42" width="800" height="516" rx="30" fill="${tint}"/>
    ${drawSecurityPattern(color)}
    <path d="M40 72a30 30 0 0 1 30-30h740a30 30 0 0 1 30 30v68H40z" fill="${color}"/>
    ${drawText(title, { x: 76, y: 103, size: 30, fill: '#ffffff', weight: 700 })}
    ${drawText('SPECIMEN', { x: 700, y: 100, size: 20, fill: tint })}
    <rect x="76" y="176" width="240" height="288" fill="#ffffff"/>
    <g transform="translate(76 176) scale(0.8)">${drawPortrait(name)}</g>
    ${drawField('FULL NAME', name.toUpperCase(), 196, nameSize)}
    ${drawField('DATE OF BIRTH', dob, 292)}
    ${drawField('DOCUMENT NUMBER', '•••• •••• •••', 388)}
    <rect x="712" y="392" width="92" height="70" rx="12" fill="#d9b65f"/>
    <path d="M712 416h92M712 438h92M744 392v70M772 392v70" stroke="#a9852f" stroke-width="2"/>
    ${drawText('Not a real document', { x: 76, y: 520, size: 20, fill: '#5a5852' })}
    <path d="M600 520c20-44 30-30 22 0 20-30 30-20 34-4s20-24 34-8 40-4 100-10" fill="none" stroke="#27406b" stroke-width="3"/>`,
  );
}
