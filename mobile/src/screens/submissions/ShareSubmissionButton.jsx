import { getLocalDate } from '@chalkline/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet } from '../../components/ExportSheet';
import { IconButton } from '../../components/IconButton';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrganization } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';

export function ShareSubmissionButton({ submission }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const { timeZone } = useOrganization();
    const [isOpen, setIsOpen] = useState(false);
    const { id, templateName, submittedAt, syncState } = submission;
    return (
        <>
            <IconButton icon="share" label={t('submissions.export.title')} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <ExportSheet
                    title={t('submissions.export.title')}
                    summary={joinDetails([templateName, formatDateTime(submittedAt)])}
                    warning={syncState === 'pending' ? t('submissions.export.unsentReview') : null}
                    formats={{ pdf: t('submissions.export.pdf') }}
                    resource="submission"
                    parameters={{ id }}
                    fileName={`${getLocalDate(submittedAt, timeZone)} ${templateName}`}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
