import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@chalkline/domain/userImport';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SummaryCard } from '../../components/SummaryCard';
import { describeError } from '../../i18n/errorText';
import { ConnectionNotice } from '../account/ConnectionNotice';

const COLUMN_ICONS = { name: 'user', identifier: 'at-sign', role: 'shield', personnelNumber: 'hash' };

export function ImportInstructions({ fileError, chooseFile }) {
    const { t } = useTranslation();
    const errorMessage = fileError && describeError(t, fileError);
    return (
        <>
            {/* The key scrolls a new error into view. */}
            <ScrollContent key={errorMessage} overlapsHeader>
                <SummaryCard
                    icon="upload"
                    title={t('userImport.instructions.title')}
                    message={t('userImport.instructions.message', {
                        maxRows: MAX_IMPORT_ROWS,
                        maxMegabytes: MAX_IMPORT_MEGABYTES,
                    })}
                >
                    {fileError && <Banner message={errorMessage} />}
                </SummaryCard>
                <ConnectionNotice />
                <SectionHeader title={t('userImport.instructions.columns')} />
                <RowGroup>
                    {Object.entries(COLUMN_ICONS).map(([column, icon]) => (
                        <ListRow
                            key={column}
                            icon={icon}
                            title={t(`userImport.columns.${column}.title`)}
                            subtitle={t(`userImport.columns.${column}.hint`)}
                        />
                    ))}
                </RowGroup>
                <AppText variant="caption" secondary>
                    {t('userImport.instructions.note')}
                </AppText>
            </ScrollContent>
            <BottomBar>
                <Button
                    icon="folder"
                    label={t('userImport.chooseFile')}
                    isBusy={chooseFile.isPending}
                    onPress={() => chooseFile.run()}
                />
            </BottomBar>
        </>
    );
}
