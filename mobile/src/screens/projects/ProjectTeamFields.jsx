import { excludeIds } from '@chalkline/domain/changes';
import { canLeadProjects } from '@chalkline/domain/permissions/roles';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { FormField } from '../../components/form/FormField';
import { MenuSheet } from '../../components/MenuSheet';
import { PeopleSheet } from '../../components/PeopleSheet';
import { SelectBox } from '../../components/SelectBox';
import { useOpenDefectCountsByUser } from '../../hooks/useProjects';
import { useUserLookup, useUsers } from '../../hooks/useUsers';
import { summarizeNames } from '../../utils/text';

function LeadInput({ value, onChange, users }) {
    const { t } = useTranslation();
    const getUser = useUserLookup();
    const [isOpen, setIsOpen] = useState(false);
    const label = t('common.roles.lead');
    const options = users.filter(canLeadProjects).map((user) => ({
        leading: <Avatar user={user} size={40} />,
        title: user.displayName,
        subtitle: t(`common.roles.${user.role}`),
        isSelected: user.id === value,
        onPress: () => onChange(user.id),
    }));
    return (
        <>
            <SelectBox label={label} icon="user" text={getUser(value).displayName} onPress={() => setIsOpen(true)} />
            {isOpen && <MenuSheet title={label} options={options} onClose={() => setIsOpen(false)} />}
        </>
    );
}

function MembersInput({ value, onChange, users }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const label = t('projects.fields.members');
    return (
        <>
            <SelectBox
                label={label}
                icon="users"
                text={summarizeNames(users.filter(({ id }) => value.includes(id)))}
                placeholder={t('projects.form.addMembers')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <PeopleSheet
                    title={label}
                    users={users}
                    selectedIds={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

function RemovalWarnings({ projectId, removedIds, onKeep }) {
    const { t } = useTranslation();
    const getUser = useUserLookup();
    const { data: defectCounts = {} } = useOpenDefectCountsByUser(projectId);
    return removedIds
        .filter((id) => defectCounts[id] > 0)
        .map((id) => (
            <Banner
                key={id}
                tone="amber"
                icon="alert-triangle"
                message={t('projects.form.removedMember', { name: getUser(id).displayName, count: defectCounts[id] })}
                actionLabel={t('projects.form.keepMember')}
                onAction={() => onKeep(id)}
            />
        ));
}

export function ProjectTeamFields({ control, baseValues }) {
    const { t } = useTranslation();
    const leadId = useWatch({ control, name: 'leadId' });
    const users = useUsers().data?.filter((user) => user.active) ?? [];
    return (
        <>
            <FormField control={control} name="leadId" label={t('common.roles.lead')}>
                {(field) => <LeadInput {...field} users={users} />}
            </FormField>
            <FormField control={control} name="memberIds" label={t('projects.fields.members')}>
                {(field) => (
                    <>
                        <MembersInput {...field} users={users.filter(({ id }) => id !== leadId)} />
                        <RemovalWarnings
                            projectId={baseValues.id}
                            removedIds={excludeIds(baseValues.memberIds, [...field.value, leadId])}
                            onKeep={(id) => field.onChange([...field.value, id])}
                        />
                    </>
                )}
            </FormField>
        </>
    );
}
