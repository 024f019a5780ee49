import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

/** @param {{ html: string, title: string, fileName: string }} page */
export async function sharePdf({ html, title, fileName }) {
  // Android takes its margins from the page's own style, and iOS from `padding`.
  const { filePath } = await generatePDF({ html, fileName, bgColor: '#FFFFFF', padding: 32 });
  await Share.open({ url: `file://${filePath}`, type: 'application/pdf', title, failOnCancel: false });
}
