import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { LocalFile } from './backend';

export interface OutgoingFile {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Documents {
  /** Any kind of file, since devices disagree on what a CSV's type is. Null if the user cancels. */
  pick(): Promise<LocalFile | null>;
  /** The share sheet on a phone, a download in a browser. */
  handOver(file: OutgoingFile): Promise<void>;
  print(html: string): Promise<void>;
  /** Shares a page as a PDF. A browser has none: its print dialog saves PDFs. */
  sharePdf?(html: string, name: string): Promise<void>;
}

async function pick(): Promise<LocalFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0];
  return file
    ? { uri: file.uri, name: file.name, type: file.mimeType ?? 'application/octet-stream' }
    : null;
}

async function share({ name, type, bytes }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}.-]+/gu, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type });
}

// In points. The margin is the 16 mm of a page's own style, which iOS ignores.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const MARGIN = 45;

function onPaper(html: string): Print.FilePrintOptions {
  const size = ['US', 'CA', 'MX'].includes(getLocales()[0].regionCode ?? '') ? LETTER : A4;
  return { html, ...size, margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } };
}

const onPhone: Documents = {
  pick,
  handOver: share,
  async print(html) {
    await Print.printAsync(onPaper(html)).catch((error: { code?: string }) => {
      // iOS reports a closed print dialog as a failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
  async sharePdf(html, name) {
    const pdf = new File((await Print.printToFileAsync(onPaper(html))).uri);
    const bytes = await pdf.bytes();
    pdf.delete();
    await share({ name: `${name}.pdf`, type: 'application/pdf', bytes });
  },
};

const inBrowser: Documents = {
  pick,
  async handOver({ name, type, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  // expo-print would print the app's own window, whatever page it is given.
  async print(html) {
    const frame = Object.assign(document.createElement('iframe'), {
      srcdoc: html,
      ariaHidden: 'true',
    });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },
};

export const deviceDocuments = Platform.select({ web: inBrowser, default: onPhone });
