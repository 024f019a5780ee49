import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

/** @param {{ csv: string, title: string, fileName: string }} sheet */
export async function shareCsv({ csv, title, fileName }) {
  const file = new File(Paths.cache, `${fileName}.csv`);
  file.create({ overwrite: true });
  file.write(csv);
  await Share.open({ url: file.uri, type: 'text/csv', title, failOnCancel: false });
}
