import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { DefectCard } from '../defects/DefectCard';

const PAGE_SIZE = 20;

/** The sheet is hidden while one of its `defects` is open, and returns after it. */
export function DefectListSheet({ title, message, defects, onClose }) {
    const { t } = useTranslation();
    const [limit, setLimit] = useState(PAGE_SIZE);
    const isFocused = useIsFocused();
    if (!isFocused) {
        return null;
    }
    return (
        <Sheet title={title} onClose={onClose}>
            {message && <AppText secondary>{message}</AppText>}
            {defects.slice(0, limit).map((defect) => (
                <DefectCard key={defect.id} defect={defect} />
            ))}
            {defects.length > limit && (
                <Button variant="text" label={t('plans.showMore')} onPress={() => setLimit(limit + PAGE_SIZE)} />
            )}
        </Sheet>
    );
}
