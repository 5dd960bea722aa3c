import { addDays } from 'date-fns';
import { RequestDetailScreen } from '../../src/screens/requests/RequestDetailScreen';
import { renderScreen } from './renderScreen';

export function buildRequest(overrides) {
  return {
    id: 'request-1',
    codeId: 'K7QM4XPD',
    role: 'rider',
    legalName: 'Ngozi Okafor',
    idType: 'national_id',
    idNumberMasked: '•••• 4821',
    dob: '1996-08-19',
    kycResult: 'verified',
    status: 'pending',
    declineReason: null,
    memberId: null,
    submittedAt: new Date(),
    expiresAt: addDays(new Date(), 14),
    decidedAt: null,
    ...overrides,
  };
}

function getKycImageUrls() {
  return { idImageUrl: 'https://example.com/id', selfieUrl: 'https://example.com/selfie' };
}

/** Renders Request detail for one request; `options` are those of `renderScreen`. */
export function renderRequest(overrides, options) {
  const request = buildRequest(overrides);
  return renderScreen(RequestDetailScreen, {
    ...options,
    params: { requestId: request.id },
    collections: { requests: [request] },
    callables: { getKycImageUrls, ...options?.callables },
  });
}
