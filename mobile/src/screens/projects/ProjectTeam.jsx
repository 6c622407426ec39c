import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useProjectMembers } from '../../hooks/useProjects';
import { joinDetails } from '../../utils/text';

const INITIAL_COUNT = 8;
const PAGE_SIZE = 40;

export function ProjectTeam({ project }) {
    const { t } = useTranslation();
    const members = useProjectMembers(project);
    const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
    const isLead = (member) => member.id === project.leadId;
    const orderedMembers = [...members.filter(isLead), ...members.filter((member) => !isLead(member))];
    return (
        <>
            <SectionHeader title={joinDetails([t('projects.team'), members.length])} />
            <RowGroup>
                {orderedMembers.slice(0, visibleCount).map((member) => (
                    <ListRow
                        key={member.id}
                        leading={<Avatar user={member} size={36} />}
                        title={member.displayName}
                        trailing={isLead(member) && <Chip icon="star" tone="blue" label={t('common.roles.lead')} />}
                    />
                ))}
                {members.length > visibleCount && (
                    <Button
                        variant="text"
                        label={t('projects.showMoreMembers')}
                        onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                    />
                )}
            </RowGroup>
        </>
    );
}
