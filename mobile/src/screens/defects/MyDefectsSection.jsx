import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useMyDefects } from '../../hooks/useDefects';
import { DefectCard } from './DefectCard';

const VISIBLE_COUNT = 5;

export function MyDefectsSection() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useMyDefects();
    const defects = query.data?.slice(0, VISIBLE_COUNT) ?? [];
    return (
        <>
            <SectionHeader
                title={t('defects.mine.title')}
                actionLabel={t('common.seeAll')}
                onAction={defects.length > 0 ? () => navigation.navigate('MyDefects') : undefined}
            />
            {defects.length > 0 ? (
                defects.map((defect) => <DefectCard key={defect.id} defect={defect} showsProject />)
            ) : (
                <QueryPlaceholder query={query}>
                    <RowGroup>
                        <ListRow
                            icon="check-circle"
                            tone="green"
                            title={t('defects.mine.emptyTitle')}
                            subtitle={t('defects.mine.emptyMessage')}
                        />
                    </RowGroup>
                </QueryPlaceholder>
            )}
        </>
    );
}
