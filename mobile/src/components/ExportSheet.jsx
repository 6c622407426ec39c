import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { EXPORT_STEPS, useExport } from '../hooks/useExport';
import { useSyncOnce } from '../hooks/useSyncOnce';
import { useSyncState } from '../hooks/useWorkspace';
import { describeError } from '../i18n/errorText';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconText } from './IconText';
import { ListRow } from './ListRow';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';

const FORMAT_STYLES = { pdf: { icon: 'file-text', tone: 'blue' }, csv: { icon: 'grid', tone: 'green' } };

function FormatOption({ format, description, isSelected, onPress }) {
    const { t } = useTranslation();
    const title = t(`exports.formats.${format}`);
    const markColor = isSelected ? colors.primary : colors.inputBorder;
    return (
        <View style={[styles.option, isSelected && styles.selectedOption]}>
            <ListRow
                {...FORMAT_STYLES[format]}
                role="radio"
                aria-label={title}
                aria-checked={isSelected}
                accessibilityHint={description}
                title={title}
                subtitle={description}
                trailing={<Icon name={isSelected ? 'check-circle' : 'circle'} size={22} color={markColor} />}
                onPress={onPress}
            />
        </View>
    );
}

function ExportProgress({ format, step }) {
    const { t } = useTranslation();
    const position = EXPORT_STEPS.indexOf(step) + 1;
    const label = t(`exports.steps.${step}`);
    return (
        <View aria-live="polite" style={[styles.option, styles.progress]}>
            <ListRow
                {...FORMAT_STYLES[format]}
                title={t(`exports.formats.${format}`)}
                subtitle={label}
                trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
            />
            <ProgressBar fraction={position / EXPORT_STEPS.length} label={label} color={colors.primary} />
            <AppText variant="caption" secondary>
                {t('exports.stepPosition', { position, total: EXPORT_STEPS.length })}
            </AppText>
        </View>
    );
}

/**
 * Shares a file that the server creates. `formats` maps 'pdf' and 'csv' to a description of that file, `summary`
 * says which records it includes, and `warning` which are still unsent. The other props are those of `useExport`.
 */
export function ExportSheet({ title, summary, warning, formats, resource, parameters, fileName, onClose }) {
    const { t } = useTranslation();
    const isOnline = useSyncState((state) => state.isOnline);
    const [selectedFormat, setSelectedFormat] = useState(Object.keys(formats)[0]);
    const { step, error, start, cancel } = useExport({ resource, parameters, fileName, onShared: onClose });
    // Unsent changes go out while the user chooses a format.
    useSyncOnce();

    const shareLabel = warning ? t('exports.shareAnyway') : t(`exports.share.${selectedFormat}`);
    const startButton = (
        <Button
            icon={error ? 'refresh-cw' : 'share'}
            label={error ? t('common.retry') : shareLabel}
            disabled={!isOnline}
            onPress={() => start(selectedFormat)}
        />
    );
    const cancelButton = <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />;

    return (
        <Sheet title={title} onClose={onClose} footer={step ? cancelButton : startButton}>
            <IconText icon="list" variant="body" numberOfLines={2}>
                {summary}
            </IconText>
            {step ? (
                <ExportProgress format={selectedFormat} step={step} />
            ) : (
                <View role="radiogroup" aria-label={t('exports.format')} style={styles.options}>
                    {Object.entries(formats).map(([format, description]) => (
                        <FormatOption
                            key={format}
                            format={format}
                            description={description}
                            isSelected={format === selectedFormat}
                            onPress={() => setSelectedFormat(format)}
                        />
                    ))}
                </View>
            )}
            {Boolean(warning) && <Banner tone="amber" icon="upload-cloud" message={warning} />}
            {!isOnline && <Banner tone="gray" icon="wifi-off" message={t('exports.offline')} />}
            {isOnline && error && <Banner message={`${t('exports.failed')} ${describeError(t, error)}`} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
    option: { paddingHorizontal: spacing.md, borderWidth: 1.5, borderColor: colors.divider, borderRadius: radii.card },
    selectedOption: { borderColor: colors.primary },
    progress: { gap: spacing.xs, paddingBottom: spacing.md },
});
