import { getIdentifier } from '@chalkline/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { RecordList } from '../../components/RecordList';
import { RowGroup } from '../../components/RowGroup';
import { SummaryCard } from '../../components/SummaryCard';
import { colors } from '../../constants/theme';
import { useUserImportSharing } from '../../hooks/useUserImportSharing';

// Android limits the size of shared text, so a longer list is offered only as a file.
const MAX_TEXT_ROWS = 100;

function CodeRow({ row: { user, signInCode }, onShare }) {
    const { t } = useTranslation();
    return (
        <RowGroup>
            <ListRow
                leading={<Avatar user={user} />}
                title={user.displayName}
                subtitle={getIdentifier(user)}
                trailing={
                    <IconButton
                        icon="share"
                        label={t('userImport.codes.shareOne', { name: user.displayName })}
                        color={colors.primary}
                        fill={colors.tint}
                        onPress={onShare}
                    />
                }
            >
                <AppText variant="cardTitle" color={colors.primary} selectable>
                    {signInCode}
                </AppText>
            </ListRow>
        </RowGroup>
    );
}

export function ImportCodes({ rows, skippedCount }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { shareAsText, shareAsFile } = useUserImportSharing();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    return (
        <>
            <RecordList
                overlapsHeader
                query={{ data: rows }}
                keyExtractor={(row) => String(row.rowNumber)}
                header={
                    <SummaryCard
                        icon="check"
                        tone="green"
                        title={t('userImport.codes.title', { count: rows.length })}
                        message={t('userImport.codes.message')}
                    >
                        {skippedCount > 0 && (
                            <Banner tone="amber" message={t('userImport.codes.skipped', { count: skippedCount })} />
                        )}
                    </SummaryCard>
                }
                renderItem={(row) => <CodeRow row={row} onShare={() => shareAsText.run([row])} />}
            />
            <BottomBar>
                <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
                <Button icon="share" label={t('userImport.codes.shareAll')} onPress={() => setIsMenuOpen(true)} />
            </BottomBar>
            {isMenuOpen && (
                <MenuSheet
                    title={t('userImport.codes.shareAll')}
                    options={[
                        {
                            icon: 'file-text',
                            title: t('userImport.codes.asFile'),
                            subtitle: t('userImport.codes.asFileHint'),
                            onPress: () => shareAsFile.run(rows),
                        },
                        rows.length <= MAX_TEXT_ROWS && {
                            icon: 'align-left',
                            title: t('userImport.codes.asText'),
                            subtitle: t('userImport.codes.asTextHint'),
                            onPress: () => shareAsText.run(rows),
                        },
                    ]}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
        </>
    );
}
