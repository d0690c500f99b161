import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PRINT_MARGIN_POINTS as MARGIN } from '@/constants/print';

import { shareFile } from './sharing';

/** For iOS. Android takes its margins from the page's own style. */
const MARGINS = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };

/** Opens the share sheet on a PDF of the page, from where it can be sent, saved or printed. */
export async function sharePdf(html: string, title: string): Promise<void> {
    const printed = new File((await printToFileAsync({ html, margins: MARGINS, textZoom: 100 })).uri);
    try {
        await shareFile({ title, kind: 'pdf' }, async (append) => append(await printed.bytes()));
    } finally {
        printed.delete();
    }
}
