import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';

/** A project without defects has no toolbar, so its link to the plans is here. */
export function ProjectDefectActions({ projectId, hasDefects }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const newDefectProps = {
        icon: 'camera',
        label: t('defectForm.new'),
        onPress: () => navigation.navigate('NewDefect', { projectId }),
    };

    if (hasDefects) {
        return <FloatingButton {...newDefectProps} />;
    }
    return (
        <BottomBar>
            <Button
                variant="secondary"
                icon="map"
                label={t('plans.title')}
                onPress={() => navigation.navigate('Plan', { projectId })}
            />
            <Button {...newDefectProps} />
        </BottomBar>
    );
}
