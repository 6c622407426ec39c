import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ExportDefectsSheet } from './ExportDefectsSheet';

export function ExportDefectsButton({ project, filter }) {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <IconButton icon="share" label={t('exports.defects.title')} onPress={() => setIsSheetOpen(true)} />
            {isSheetOpen && (
                <ExportDefectsSheet project={project} filter={filter} onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}
