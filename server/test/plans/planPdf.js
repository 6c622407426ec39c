import { buffer } from 'node:stream/consumers';
import { PDFDocument } from 'pdfkit';

/** A PDF with a red landscape page and a blue portrait page. */
export function createPlanPdf(options) {
    const document = new PDFDocument({ size: [800, 400], ...options });
    document.rect(0, 0, 800, 400).fill('red');
    document
        .addPage({ size: [200, 800] })
        .rect(0, 0, 200, 800)
        .fill('blue');
    document.end();
    return buffer(document);
}
