import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { useDismissal } from '../../hooks/useDismissal';
import { useProjects } from '../../hooks/useProjects';
import { useUsers } from '../../hooks/useUsers';

function StepRow({ step: { name, icon, routeName, isDone } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const title = t(`home.firstSteps.${name}.title`);
    if (isDone) {
        return <ListRow icon="check" tone="green" title={title} subtitle={t('home.firstSteps.done')} />;
    }
    return (
        <ListRow
            icon={icon}
            title={title}
            subtitle={t(`home.firstSteps.${name}.message`)}
            onPress={() => navigation.navigate(routeName)}
        />
    );
}

/** Guides the admin of a new organization until it has a project and a second user. */
export function FirstStepsCard() {
    const { t } = useTranslation();
    const { data: projects } = useProjects();
    const { data: users } = useUsers();
    const { isVisible, dismissHint } = useDismissal('firstSteps');
    const hasProject = projects?.length > 0;
    const steps = [
        { name: 'project', icon: 'layers', routeName: 'NewProject', isDone: hasProject },
        { name: 'people', icon: 'user-plus', routeName: 'Users', isDone: users?.length > 1 },
    ];
    const doneCount = steps.filter(({ isDone }) => isDone).length;
    const progressText = t('home.firstSteps.progress', { doneCount, stepCount: steps.length });

    if (!isVisible || !projects || !users || doneCount === steps.length) {
        return null;
    }
    return (
        <Card lead style={styles.card}>
            <View>
                <SectionHeader
                    title={t('home.firstSteps.title')}
                    actionLabel={t('home.firstSteps.hide')}
                    onAction={hasProject ? dismissHint : undefined}
                />
                <AppText variant="caption" secondary>
                    {progressText}
                </AppText>
            </View>
            <ProgressBar fraction={doneCount / steps.length} label={progressText} />
            <View>
                {steps.map((step) => (
                    <StepRow key={step.name} step={step} />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingBottom: spacing.sm },
});
