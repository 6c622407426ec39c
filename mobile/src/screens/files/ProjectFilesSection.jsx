import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { NoResults } from '../../components/NoResults';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { useHasFiles, useProjectFiles } from '../../hooks/useFileItems';
import { useFailedFileChanges } from '../../hooks/useFileUpload';
import { useFormatters } from '../../hooks/useFormatters';
import { useSetting } from '../../hooks/useSetting';
import { useOrganization } from '../../hooks/useWorkspace';
import { AddFileButton } from './AddFileButton';
import { FileCard } from './FileCard';
import { EMPTY_FILE_FILTER, FileFilters } from './FileFilters';
import { FileGridRow } from './FileGridRow';
import { buildFileRows, GRID_COLUMN_COUNT } from './fileRows';

function FailedUploadsBanner({ projectId }) {
    const { t } = useTranslation();
    const { itemCount, retry } = useFailedFileChanges((item) => item.payload.projectId === projectId);
    return (
        itemCount > 0 && (
            <Banner
                message={t('files.notSent', { count: itemCount })}
                actionLabel={t('common.retry')}
                onAction={retry.run}
            />
        )
    );
}

function FileRow({ row: { date, startsDay, fileItems }, isList }) {
    const navigation = useNavigation();
    const { formatRelativeDate } = useFormatters();
    const openViewer = ({ id }) => navigation.navigate('FileViewer', { fileItemId: id });
    return (
        <View style={styles.row}>
            {startsDay && (
                <View style={styles.day}>
                    <SectionHeader title={formatRelativeDate(date)} />
                </View>
            )}
            {isList ? (
                <FileCard fileItem={fileItems[0]} onPress={() => openViewer(fileItems[0])} />
            ) : (
                <FileGridRow fileItems={fileItems} onPressFile={openViewer} />
            )}
        </View>
    );
}

export function ProjectFilesSection({ project, renderHeader }) {
    const { t } = useTranslation();
    const { timeZone } = useOrganization();
    const [filter, setFilter] = useState(EMPTY_FILE_FILTER);
    const [layout, saveLayout] = useSetting('fileLayout', 'grid');
    const { data: hasFiles } = useHasFiles(project.id);
    const query = useProjectFiles(project.id, filter);
    const listRef = useRef(null);
    const isList = layout === 'list';
    const rows = useMemo(
        () => buildFileRows(query.data ?? [], { columnCount: isList ? 1 : GRID_COLUMN_COUNT, timeZone }),
        [query.data, isList, timeZone],
    );

    // The floating button would cover the button of the error and no-results states.
    const hidesAddButton = query.isError || (hasFiles && rows.length === 0);

    function showNewestFiles() {
        setFilter(EMPTY_FILE_FILTER);
        listRef.current.scrollToTop();
    }

    const layoutButton = isList ? (
        <IconButton icon="grid" label={t('files.showGrid')} onPress={() => saveLayout('grid')} />
    ) : (
        <IconButton icon="list" label={t('files.showList')} onPress={() => saveLayout('list')} />
    );
    const listHeader = (
        <>
            <FailedUploadsBanner projectId={project.id} />
            <FileFilters filter={filter} onChange={setFilter} />
        </>
    );

    return (
        <Screen>
            {renderHeader(hasFiles && layoutButton)}
            <RecordList
                ref={listRef}
                query={query}
                items={rows}
                header={hasFiles ? listHeader : null}
                renderItem={(row) => <FileRow row={row} isList={isList} />}
                ItemSeparatorComponent={null}
                bottomClearance={FLOATING_BUTTON_CLEARANCE}
                emptyState={
                    hasFiles ? (
                        <NoResults onReset={() => setFilter(EMPTY_FILE_FILTER)} />
                    ) : (
                        <EmptyState icon="folder" title={t('files.empty.title')} message={t('files.empty.message')} />
                    )
                }
            />
            <AddFileButton project={project} isHidden={hidesAddButton} onAdd={showNewestFiles} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    row: { gap: spacing.sm, paddingBottom: spacing.sm },
    day: { paddingTop: spacing.xs },
});
