import { canManagePlans } from '@chalkline/domain/permissions/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';
import { PlanListSheet } from './PlanListSheet';
import { RemovePlanSheet } from './RemovePlanSheet';
import { RenamePlanSheet } from './RenamePlanSheet';

export function PlanHeader({ project, plan, shownPinCount, pinnedDefects }) {
    const { t } = useTranslation();
    const canManage = canManagePlans(useCurrentUser(), project);
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    const pinCount = pinnedDefects.length;
    const pinSummary =
        shownPinCount === pinCount
            ? t('plans.pinCount', { count: pinCount })
            : t('plans.shownPinCount', { shown: shownPinCount, count: pinCount });
    const menuOptions = [
        { icon: 'edit-2', title: t('plans.rename'), onPress: () => setOpenSheet('rename') },
        { icon: 'trash-2', tone: 'red', title: t('plans.remove.action'), onPress: () => setOpenSheet('remove') },
    ];

    return (
        <>
            <Header
                title={plan.name}
                subtitle={joinDetails([project.name, pinSummary])}
                actions={
                    <>
                        <IconButton icon="layers" label={t('plans.switch')} onPress={() => setOpenSheet('list')} />
                        {canManage && (
                            <IconButton
                                icon="more-vertical"
                                label={t('plans.options')}
                                onPress={() => setOpenSheet('menu')}
                            />
                        )}
                    </>
                }
            />
            {openSheet === 'list' && <PlanListSheet currentPlan={plan} canAdd={canManage} onClose={closeSheet} />}
            {openSheet === 'menu' && <MenuSheet title={plan.name} options={menuOptions} onClose={closeSheet} />}
            {openSheet === 'rename' && <RenamePlanSheet plan={plan} onClose={closeSheet} />}
            {openSheet === 'remove' && (
                <RemovePlanSheet plan={plan} pinnedDefects={pinnedDefects} onClose={closeSheet} />
            )}
        </>
    );
}
