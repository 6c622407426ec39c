import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { DefectCard } from '../defects/DefectCard';

const PAGE_SIZE = 20;

export function ClusterSheet({ defects, onClose }) {
    const { t } = useTranslation();
    const [limit, setLimit] = useState(PAGE_SIZE);
    return (
        <Sheet title={t('plans.cluster', { count: defects.length })} onClose={onClose}>
            {defects.slice(0, limit).map((defect) => (
                <DefectCard key={defect.id} defect={defect} />
            ))}
            {defects.length > limit && (
                <Button variant="text" label={t('plans.showMore')} onPress={() => setLimit(limit + PAGE_SIZE)} />
            )}
        </Sheet>
    );
}
