import { canManageUsers } from '@chalkline/domain/permissions/users';
import { useTranslation } from 'react-i18next';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { useUserImport } from '../../hooks/useUserImport';
import { useUsers } from '../../hooks/useUsers';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { CodesLeaveGuard } from './CodesLeaveGuard';
import { ImportCodes } from './ImportCodes';
import { ImportInstructions } from './ImportInstructions';
import { ImportPreview } from './ImportPreview';

function ImportSteps() {
    const { t } = useTranslation();
    const { file, rows, fileError, chooseFile, importFile } = useUserImport();
    const importedRows = rows.filter((row) => row.signInCode);
    const hasCodes = importedRows.length > 0;
    return (
        <Screen>
            <Header title={t('userImport.title')} subtitle={file?.name} overlap={LEAD_CARD_OVERLAP} />
            {!file && <ImportInstructions fileError={fileError} chooseFile={chooseFile} />}
            {file && !hasCodes && <ImportPreview rows={rows} chooseFile={chooseFile} importFile={importFile} />}
            {hasCodes && <ImportCodes rows={importedRows} skippedCount={rows.length - importedRows.length} />}
            <CodesLeaveGuard isActive={hasCodes || importFile.isPending} />
        </Screen>
    );
}

export function UserImportScreen() {
    const { t } = useTranslation();
    const usersQuery = useUsers();
    const currentUser = useCurrentUser();
    return (
        <RecordGate query={usersQuery} title={t('userImport.title')} isPermitted={canManageUsers(currentUser)}>
            {() => <ImportSteps />}
        </RecordGate>
    );
}
