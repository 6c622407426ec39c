import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useUserLookup } from '../../hooks/useUsers';
import { joinDetails } from '../../utils/text';
import { ProjectStatusChip } from './ProjectStatusChip';
import { useProjectDates } from './useProjectDates';

function SectionTab({ section, isSelected, ...props }) {
    const { t } = useTranslation();
    const label = t(`projects.sections.${section.name}`);
    const color = isSelected ? colors.primary : colors.onDark;
    return (
        <Touchable
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            {...props}
        >
            <Icon name={section.icon} size={18} color={color} />
            <AppText variant="tab" color={color}>
                {label}
            </AppText>
        </Touchable>
    );
}

export function ProjectHeader({ project, sections, selectedSection, onSelectSection, actions }) {
    const { t } = useTranslation();
    const getUser = useUserLookup();
    const dates = useProjectDates(project);
    const tabScrollerRef = useRef(null);

    // The tabs overflow with large text, and each section mounts a header of its own.
    function scrollToTab({ nativeEvent }) {
        tabScrollerRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * TOUCH_TARGET), animated: false });
    }

    return (
        <Header title={project.name} subtitle={joinDetails([project.number, project.client])} actions={actions}>
            <View style={styles.facts}>
                <View style={styles.spacedRow}>
                    <IconText icon="map-pin" color={colors.onDark}>
                        {project.address || t('projects.noAddress')}
                    </IconText>
                    <ProjectStatusChip status={project.status} />
                </View>
                <View style={styles.wrappedRow}>
                    <IconText icon="calendar" color={colors.onDark}>
                        {dates}
                    </IconText>
                    <IconText icon="user" color={colors.onDark}>
                        {getUser(project.leadId).displayName}
                    </IconText>
                </View>
            </View>
            <ScrollView
                ref={tabScrollerRef}
                horizontal
                role="tablist"
                showsHorizontalScrollIndicator={false}
                style={styles.tabScroller}
                contentContainerStyle={styles.tabs}
            >
                {sections.map((section) => (
                    <SectionTab
                        key={section.name}
                        section={section}
                        isSelected={section === selectedSection}
                        onPress={() => onSelectSection(section)}
                        onLayout={section === selectedSection ? scrollToTab : undefined}
                    />
                ))}
            </ScrollView>
        </Header>
    );
}

const styles = StyleSheet.create({
    facts: { marginVertical: -2 },
    spacedRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
    wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
    tabScroller: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.xs },
    tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
    tab: {
        flexGrow: 1,
        minWidth: TOUCH_TARGET,
        minHeight: 50,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.button,
    },
    selectedTab: { backgroundColor: colors.card },
});
