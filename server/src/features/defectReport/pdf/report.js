import { drawSectionHeading, drawSignatureLines, SIGNATURE_LINES_HEIGHT } from '../../../exports/pdf/blocks.js';
import { addPage } from '../../../exports/pdf/document.js';
import { drawParagraph } from '../../../exports/pdf/text.js';
import { spacing, textStyles } from '../../../exports/pdf/theme.js';
import { drawDefects } from './defect.js';
import { drawPlanPages, startResizingPlans } from './plans.js';
import { drawSummary } from './summary.js';

const STATEMENT_HEIGHT = 40;

function drawSignatures(pdf, { organization, project, issuedAt }) {
    const { t, formatDateTime } = pdf.localizer;
    drawSectionHeading(pdf, t('signatures.title'), STATEMENT_HEIGHT + SIGNATURE_LINES_HEIGHT);
    const statement = t('signatures.statement', { date: formatDateTime(issuedAt), pageNumber: pdf.pageNumber });
    drawParagraph(pdf, statement, textStyles.body);
    pdf.document.y += spacing.md;
    drawSignatureLines(pdf, [
        { role: t('signatures.contractor'), name: organization.name },
        { role: t('signatures.client'), name: project.client },
    ]);
}

export async function drawReport(pdf, report) {
    const resizedPlans = startResizingPlans(pdf, report.plans);
    await drawSummary(pdf, report);
    if (report.defects.length > 0) {
        const planImages = await drawPlanPages(pdf, report, resizedPlans);
        addPage(pdf);
        drawSectionHeading(pdf, pdf.localizer.t('details'));
        await drawDefects(pdf, report.defects, planImages);
    }
    drawSignatures(pdf, report);
}
