import { listAnswers, listAttachments, markErasedAnswers } from '@chalkline/domain/submissions';
import { drawFactGrid, drawSectionHeading } from '../../../exports/pdf/blocks.js';
import { CHIP_HEIGHT, drawChips } from '../../../exports/pdf/chips.js';
import { getContentWidth } from '../../../exports/pdf/document.js';
import { drawTextLine } from '../../../exports/pdf/text.js';
import { margins, spacing, textStyles, tones } from '../../../exports/pdf/theme.js';
import { drawTitleBlock } from '../../../exports/pdf/titleBlock.js';
import { drawAnswers } from './answers.js';

const FACT_COLUMN_COUNT = 3;
const MIN_ATTACHMENTS_HEIGHT = 240;
const DECISION_TEXT_OFFSET = 2;
const STATUS_TONES = { submitted: tones.amber, approved: tones.green, rejected: tones.red };

function listFacts({ submission, project, author }, { t, formatDateTime }) {
    return [
        { label: t('submittedBy'), value: author.displayName },
        { label: t('submittedAt'), value: formatDateTime(submission.submittedAt) },
        { label: t('templateVersion'), value: String(submission.templateVersion) },
        { label: t('project.client'), value: project?.client },
        { label: t('project.address'), value: project?.address },
        { label: t('project.number'), value: project?.number },
    ];
}

function drawReview(pdf, { submission, reviewer }) {
    const { t, formatDateTime } = pdf.localizer;
    const { status, reviewedAt, reviewComment } = submission;
    const top = pdf.document.y;
    const chip = { label: t(`review.${status}`), tone: STATUS_TONES[status] };
    const x = drawChips(pdf, [chip], { x: margins.left, y: top });
    if (reviewer) {
        const decision = t('review.decision', { name: reviewer.displayName, date: formatDateTime(reviewedAt) });
        const width = margins.left + getContentWidth(pdf) - x;
        drawTextLine(pdf, decision, textStyles.cell, { x, y: top + DECISION_TEXT_OFFSET, width });
    }
    pdf.document.y = top + CHIP_HEIGHT + spacing.xs;
    drawFactGrid(pdf, [{ label: t('review.comment'), value: reviewComment }], 1);
}

// The review precedes the answers, so the first page of a rejected form cannot pass for an accepted one.
export async function drawReport(pdf, report) {
    const { t } = pdf.localizer;
    const { submission, author, imagesByKey } = report;
    drawTitleBlock(pdf);
    drawFactGrid(pdf, listFacts(report, pdf.localizer), FACT_COLUMN_COUNT);
    drawReview(pdf, report);

    drawSectionHeading(pdf, t('answers'));
    await drawAnswers(pdf, markErasedAnswers(listAnswers(submission), author), imagesByKey);

    const attachments = listAttachments(submission).map((answer) => ({ ...answer, label: t(answer.key) }));
    if (attachments.length > 0) {
        drawSectionHeading(pdf, t('attachments'), MIN_ATTACHMENTS_HEIGHT);
        await drawAnswers(pdf, attachments, imagesByKey);
    }
}
