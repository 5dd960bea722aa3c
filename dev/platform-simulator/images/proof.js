import { drawDocument, drawText, selectOption } from './svg.js';

const DOOR_COLORS = ['#1f6b63', '#96462a', '#2f4a7a', '#5b4636'];
const WALL_COLORS = ['#ecdcc6', '#e3e6da', '#e9d5c5'];
const HOUSE_NUMBERS = ['7', '12', '23', '41', '58'];

export function drawParcel({ name }) {
  return drawDocument(
    720,
    720,
    `<rect width="720" height="720" fill="${selectOption(WALL_COLORS, `wall:${name}`)}"/>
    <rect x="190" width="340" height="540" fill="#faf7f0"/>
    <rect x="210" width="300" height="540" fill="${selectOption(DOOR_COLORS, `door:${name}`)}"/>
    <path d="M250 40h220v190H250zM250 290h220v200H250z" fill="#000000" opacity="0.14"/>
    <circle cx="486" cy="262" r="12" fill="#d9b65f"/>
    <rect x="570" y="130" width="96" height="70" rx="10" fill="#26282a"/>
    ${drawText(selectOption(HOUSE_NUMBERS, name), { x: 594, y: 180, size: 42, fill: '#ffffff', weight: 700 })}
    <rect y="540" width="720" height="180" fill="#b3a995"/>
    <path d="M96 480C20 430 30 350 44 330c40 40 52 100 52 150C80 390 100 320 122 296c16 60 0 130-26 184 20-50 50-80 80-86-4 40-40 76-80 86z" fill="#3f7d55"/>
    <path d="M50 476h92l-14 104H64z" fill="#b4552f"/>
    <ellipse cx="390" cy="654" rx="190" ry="22" fill="#000000" opacity="0.16"/>
    <path d="M230 480h240v174H230z" fill="#cf9d5f"/>
    <path d="M470 480l70-44v170l-70 48z" fill="#ad7c43"/>
    <path d="M230 480l70-44h240l-70 44z" fill="#e2b87f"/>
    <path d="M330 530v-50l70-44h40l-70 44v50z" fill="#f3e3c3"/>
    <rect x="250" y="568" width="112" height="66" rx="4" fill="#ffffff"/>
    <path d="M262 584h70M262 596h48" stroke="#8d877b" stroke-width="5"/>
    <path d="M262 616h88" stroke="#26282a" stroke-width="18" stroke-dasharray="3 2 6 3 2 4"/>`,
  );
}

export function drawReceipt({ name }) {
  const lines = [250, 300, 350, 400].map((y) => {
    const width = selectOption([130, 170, 210], `${y}:${name}`);
    return `<path d="M200 ${y}h${width}M470 ${y}h50"/>`;
  });
  return drawDocument(
    720,
    720,
    `<rect width="720" height="720" fill="#8a6547"/>
    <path d="M0 150h720M0 340h720M0 540h720" stroke="#755339" stroke-width="4"/>
    <g transform="rotate(${selectOption([-5, -3, 4], name)} 360 360)">
      <rect x="168" y="70" width="400" height="596" fill="#000000" opacity="0.2"/>
      <rect x="160" y="60" width="400" height="596" fill="#fdfbf6"/>
      ${drawText('JOB RECEIPT', { x: 200, y: 140, size: 36, weight: 700 })}
      ${drawText(`No. ${name.slice(-6).toUpperCase()}`, { x: 200, y: 178, size: 22, fill: '#5a5852' })}
      <g stroke="#c9c2b4" stroke-width="12" stroke-linecap="round">${lines.join('')}</g>
      <path d="M210 560c24-70 44-50 30 0 26-44 40-30 44-6s26-36 44-12 30-6 60-14" fill="none" stroke="#27406b" stroke-width="4"/>
      <path d="M200 580h200" stroke="#8d877b" stroke-width="2"/>
      ${drawText('Customer’s signature', { x: 200, y: 608, size: 18, fill: '#5a5852' })}
      <g fill="none" stroke="#16654f" stroke-width="6"><circle cx="474" cy="520" r="46"/><path d="M452 520l16 18 30-36"/></g>
    </g>`,
  );
}
