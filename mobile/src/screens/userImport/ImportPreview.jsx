import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { RecordList } from '../../components/RecordList';
import { SummaryCard } from '../../components/SummaryCard';
import { PreviewRow } from './PreviewRow';

function PreviewSummary({ validCount, skippedCount }) {
    const { t } = useTranslation();
    if (validCount === 0) {
        return (
            <SummaryCard
                icon="user-x"
                tone="amber"
                title={t('userImport.preview.nobodyTitle')}
                message={t('userImport.preview.nobodyMessage')}
            />
        );
    }
    return (
        <SummaryCard
            icon="user-plus"
            title={t('userImport.preview.title', { count: validCount })}
            message={t('userImport.preview.message')}
        >
            {skippedCount > 0 && (
                <Banner tone="amber" message={t('userImport.preview.skipped', { count: skippedCount })} />
            )}
        </SummaryCard>
    );
}

export function ImportPreview({ rows, chooseFile, importFile }) {
    const { t } = useTranslation();
    const validRows = rows.filter(({ error }) => !error);
    const invalidRows = rows.filter(({ error }) => error && error.code !== 'duplicate');
    const existingRows = rows.filter(({ error }) => error?.code === 'duplicate');
    return (
        <>
            <RecordList
                overlapsHeader
                query={{ data: [...invalidRows, ...validRows, ...existingRows] }}
                keyExtractor={(row) => String(row.rowNumber)}
                header={<PreviewSummary validCount={validRows.length} skippedCount={rows.length - validRows.length} />}
                renderItem={(row) => <PreviewRow row={row} />}
            />
            <BottomBar>
                <Button
                    variant={validRows.length > 0 ? 'secondary' : 'primary'}
                    label={t('userImport.otherFile')}
                    isBusy={chooseFile.isPending}
                    disabled={importFile.isPending}
                    onPress={() => chooseFile.run()}
                />
                {validRows.length > 0 && (
                    <Button
                        label={t('userImport.import', { count: validRows.length })}
                        isBusy={importFile.isPending}
                        disabled={chooseFile.isPending}
                        onPress={() => importFile.run()}
                    />
                )}
            </BottomBar>
        </>
    );
}
