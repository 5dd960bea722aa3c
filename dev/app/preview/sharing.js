import { sharing as phoneSharing } from '../../../src/services/sharing';
import { openShareSheet } from './shareSheet';

export const sharing = { ...phoneSharing, shareText: async (message) => openShareSheet(message) };
