import { matchesSearch } from '@chalkline/domain/search';
import { useTranslation } from 'react-i18next';
import { hasProjectPlans, listRecentDefectTexts } from '../storage/queries/defectForm';
import { useRecordQuery } from './useRecords';

const SUGGESTION_COUNT = 8;

/** Suggests texts for a defect's `field`: matches of `typedText` first, then recent texts, then common ones. */
export function useDefectSuggestions({ projectId, field, typedText }) {
    const { t } = useTranslation();
    const { data: recentTexts = [] } = useRecordQuery({
        name: 'recentDefectTexts',
        collections: ['defects'],
        read: listRecentDefectTexts,
        params: { projectId, field },
    });
    const starterTexts = t(`defectForm.starters.${field}`, { returnObjects: true });
    const texts = [...recentTexts, ...starterTexts].filter((text) => text !== typedText);
    const matchingTexts = texts.filter((text) => matchesSearch(typedText, [text]));
    return [...new Set([...matchingTexts, ...texts])].slice(0, SUGGESTION_COUNT);
}

export function useHasPlans(projectId) {
    const { data = false } = useRecordQuery({
        name: 'hasProjectPlans',
        collections: ['plans'],
        read: hasProjectPlans,
        params: { projectId },
    });
    return data;
}
