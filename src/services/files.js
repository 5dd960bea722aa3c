import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

function getReportDirectory() {
  return new Directory(Paths.cache, 'reports');
}

export const files = {
  /** Returns the file's URI. The native client decodes gzip and keeps the byte order mark. */
  async downloadReport({ url, fileName }) {
    const directory = getReportDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, fileName);
    return (await File.downloadFileAsync(url, destination, { idempotent: true })).uri;
  },

  shareReport: ({ uri, fileName }) => shareAsync(uri, { ...CSV_TYPE, dialogTitle: fileName }),

  async deleteReports() {
    const directory = getReportDirectory();
    if (directory.exists) directory.delete();
  },
};
