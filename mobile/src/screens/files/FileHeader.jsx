import { canEditFileItem } from '@chalkline/domain/permissions/fileItems';
import { canManageProjects } from '@chalkline/domain/permissions/projects';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { useAction } from '../../hooks/useAction';
import { useProject, useProjectWrites } from '../../hooks/useProjects';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { showSuccess } from '../../utils/feedback';
import { DeleteFileSheet } from './DeleteFileSheet';
import { RenameFileSheet } from './RenameFileSheet';

export function useCanEditFile(fileItem) {
    return canEditFileItem(useCurrentUser(), useProject(fileItem.projectId).data, fileItem);
}

/** A viewer's header, with a menu for those who may change the file. Its subtitle defaults to the project. */
export function FileHeader({ fileItem, ...headerProps }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const { data: project } = useProject(fileItem.projectId);
    const { setCoverPhoto } = useProjectWrites();
    const canEdit = useCanEditFile(fileItem);
    const [sheet, setSheet] = useState(null);
    const closeSheet = () => setSheet(null);
    const canBecomeCover =
        fileItem.kind === 'photo' && canManageProjects(user) && project?.coverPhotoId !== fileItem.id;

    const setCover = useAction(async () => {
        await setCoverPhoto(fileItem);
        showSuccess(t('files.cover.done'));
    });

    const options = [
        { icon: 'type', title: t('files.rename.action'), onPress: () => setSheet('rename') },
        canBecomeCover && { icon: 'star', title: t('files.cover.action'), onPress: setCover.run },
        { icon: 'trash-2', tone: 'red', title: t('common.delete'), onPress: () => setSheet('delete') },
    ];
    const menuButton = (
        <IconButton icon="more-horizontal" label={t('common.moreActions')} onPress={() => setSheet('menu')} />
    );

    return (
        <>
            <Header subtitle={project?.name} actions={canEdit && menuButton} {...headerProps} />
            {sheet === 'menu' && <MenuSheet title={fileItem.name} options={options} onClose={closeSheet} />}
            {sheet === 'rename' && <RenameFileSheet fileItem={fileItem} onClose={closeSheet} />}
            {sheet === 'delete' && <DeleteFileSheet fileItem={fileItem} onClose={closeSheet} />}
        </>
    );
}
