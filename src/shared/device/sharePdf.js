import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

/** @param {{ html: string, title: string, fileName: string }} page */
export async function sharePdf({ html, title, fileName }) {
  const { filePath } = await generatePDF({ html, fileName, bgColor: '#FFFFFF' });
  await Share.open({ url: `file://${filePath}`, type: 'application/pdf', title, failOnCancel: false });
}
