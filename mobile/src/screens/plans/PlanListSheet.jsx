import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuSheet } from '../../components/MenuSheet';
import { Photo } from '../../components/photos/Photo';
import { colors } from '../../constants/theme';
import { usePinCounts, useProjectPlans } from '../../hooks/usePlans';

export function PlanListSheet({ currentPlan, canAdd, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { projectId } = currentPlan;
    const { data: plans = [] } = useProjectPlans(projectId);
    const { data: pinCounts } = usePinCounts(projectId);

    const planOptions = plans.map((plan) => ({
        leading: <Photo photo={plan} placeholderIcon="map" style={styles.thumbnail} />,
        title: plan.name,
        subtitle: pinCounts && t('plans.pinCount', { count: pinCounts[plan.id] ?? 0 }),
        isSelected: plan.id === currentPlan.id,
        onPress: () => navigation.setParams({ planId: plan.id, focusDefectId: undefined }),
    }));
    const addOption = canAdd && {
        leading: <Photo placeholderIcon="plus" style={styles.thumbnail} />,
        title: t('plans.add.title'),
        onPress: () => navigation.navigate('AddPlan', { projectId }),
    };

    return <MenuSheet title={t('plans.title')} options={[...planOptions, addOption]} onClose={onClose} />;
}

const styles = StyleSheet.create({
    thumbnail: { width: 72, height: 52, borderWidth: 1, borderColor: colors.divider },
});
