import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { colors, radii } from '../../constants/theme';
import { useRecord } from '../../hooks/useRecords';
import { DefectPin } from './Pin';
import { PlanImage } from './PlanImage';

const PLAN_LONG_EDGE = 640;
const PIN_SIZE = 28;
const PIN_TIP = { x: 42, y: 48 };

/** The part of the plan around the defect's pin. */
export function PlanExcerpt({ defect }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { pin } = defect;
    const { data: plan } = useRecord('plans', pin?.planId);
    if (!plan) {
        return null;
    }

    const factor = PLAN_LONG_EDGE / Math.max(plan.width, plan.height);
    const width = plan.width * factor;
    const height = plan.height * factor;
    return (
        <Touchable
            aria-label={t('plans.showOnPlan', { name: plan.name })}
            onPress={() =>
                navigation.navigate('Plan', { projectId: plan.projectId, planId: plan.id, focusDefectId: defect.id })
            }
            style={styles.frame}
        >
            <PlanImage
                plan={plan}
                style={[
                    styles.image,
                    { width, height, left: PIN_TIP.x - pin.x * width, top: PIN_TIP.y - pin.y * height },
                ]}
            />
            <View style={styles.pin}>
                <DefectPin defect={defect} size={PIN_SIZE} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    frame: {
        width: 100,
        height: 78,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.card,
        overflow: 'hidden',
    },
    image: { position: 'absolute' },
    pin: { position: 'absolute', left: PIN_TIP.x, top: PIN_TIP.y - PIN_SIZE },
});
