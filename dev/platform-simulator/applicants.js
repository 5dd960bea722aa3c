import { randomInt, randomUUID } from 'node:crypto';
import { SIMULATOR_URL } from '../environment.js';

function generateDigits(digitCount) {
  return Array.from({ length: digitCount }, () => randomInt(10)).join('');
}

/** Returns the data of a `code.redeemed` event; `applicant` overrides any of its fields. */
export function buildRedemption({ code, ...applicant }) {
  const { legalName = 'Tunde Bakare', idType = 'national_id', dob = '1994-06-12' } = applicant;
  const fileName = `${encodeURIComponent(legalName)}.svg`;
  return {
    code,
    applicantId: `worker-${randomUUID()}`,
    legalName,
    idType,
    dob,
    idNumber: generateDigits(11),
    phone: `+234803${generateDigits(7)}`,
    idImageUrl: `${SIMULATOR_URL}/files/id/${idType}/${dob}/${fileName}`,
    selfieUrl: `${SIMULATOR_URL}/files/selfie/${fileName}`,
    ...applicant,
  };
}
