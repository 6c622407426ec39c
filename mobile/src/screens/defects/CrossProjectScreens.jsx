import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { useDefectsToCheck, useDefectsToCheckCount, useMyDefectCount, useMyDefects } from '../../hooks/useDefects';
import { DefectListLayout } from './DefectListLayout';

/** `name` is the key of the list's texts under `defects`. */
function CrossProjectList({ name, query, count }) {
    const { t } = useTranslation();
    return (
        <DefectListLayout
            query={query}
            showsProject
            renderHeader={(selectButton) => (
                <Header
                    title={t(`defects.${name}.title`)}
                    subtitle={count > 0 && t(`defects.${name}.subtitle`, { count })}
                    actions={selectButton}
                />
            )}
            emptyState={
                <EmptyState
                    icon="check-circle"
                    title={t(`defects.${name}.emptyTitle`)}
                    message={t(`defects.${name}.emptyMessage`)}
                />
            }
        />
    );
}

export function MyDefectsScreen() {
    const query = useMyDefects();
    const { data: count } = useMyDefectCount();
    return <CrossProjectList name="mine" query={query} count={count} />;
}

export function DefectsToCheckScreen() {
    const query = useDefectsToCheck();
    const { data: count } = useDefectsToCheckCount();
    return <CrossProjectList name="toCheck" query={query} count={count} />;
}
