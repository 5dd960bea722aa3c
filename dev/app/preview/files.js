import { openShareSheet } from './shareSheet';

const reportUris = [];

export const files = {
  async downloadReport({ url }) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`report download failed with status=${response.status}`);

    const uri = URL.createObjectURL(await response.blob());
    reportUris.push(uri);
    return uri;
  },

  async shareReport({ uri, fileName }) {
    const link = document.createElement('a');
    openShareSheet(Object.assign(link, { href: uri, download: fileName, textContent: fileName }));
  },

  async deleteReports() {
    reportUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
  },
};
