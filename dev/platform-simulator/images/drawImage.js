import { drawIdCard } from './idCard.js';
import { drawSelfie } from './portrait.js';
import { drawParcel, drawReceipt } from './proof.js';

const PATH_PATTERN = /^\/files\/(id|selfie|proof)\/(.+)\.svg$/;

/**
 * Returns the SVG for one of these paths, or null:
 * `/files/id/[<idType>/<dob>/]<name>.svg`, `/files/selfie/<name>.svg`,
 * `/files/proof/[parcel/|receipt/]<name>.svg`.
 */
export function drawImage(path) {
  const [, kind, filePath] = path.match(PATH_PATTERN) ?? [];
  if (!kind) return null;

  const segments = filePath.split('/').map(decodeURIComponent);
  const name = segments.pop();
  if (kind === 'id') return drawIdCard({ name, idType: segments[0], dob: segments[1] });
  if (kind === 'selfie') return drawSelfie({ name });
  return segments[0] === 'receipt' ? drawReceipt({ name }) : drawParcel({ name });
}
